import { usePayerGate } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useLiveSettings } from './useLiveSettings';

/** Finds an account that pays for the next minute of a live transcript. */
export function useLivePayerGate(clientId: string | null) {
  const { sharingConsent } = useServices();
  const { organization } = useLiveSettings();
  const id = useRecorderState((state) => state.noteId) ?? '';
  return usePayerGate({ id, orgId: organization?.id ?? null, clientId }, 1, {
    label: 'Share this recording',
    onShare: (orgId) => sharingConsent.setState({ orgId }),
  });
}
