import { getServerCapabilitiesContract, MINUTE_MS, type ServerCapabilities } from '@cuemark/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal';
import type { Backend } from '../types';
import { useIsOnline } from './useIsOnline';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

const MAX_REPORT_AGE_MS = 10 * MINUTE_MS;

/** The server's last report, which the device keeps for offline use; before the first, what every server can do. */
export function useServerCapabilities({ shouldRefresh = true } = {}): ServerCapabilities {
  const { dependencies, preferences } = useServices();
  const { backend } = dependencies;

  async function refreshReport({ publicFunctions }: Backend) {
    const serverCapabilities = await publicFunctions.call(getServerCapabilitiesContract, null);
    if (!dequal(serverCapabilities, preferences.getState().serverCapabilities))
      preferences.setState({ serverCapabilities });
    return serverCapabilities;
  }

  useQuery({
    queryKey: ['serverCapabilities'],
    queryFn: backend ? () => refreshReport(backend) : skipToken,
    enabled: useIsOnline() && shouldRefresh,
    staleTime: MAX_REPORT_AGE_MS,
    notifyOnChangeProps: [],
  });
  return usePreference('serverCapabilities');
}
