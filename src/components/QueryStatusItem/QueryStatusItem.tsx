import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { SettingsItem } from '../SettingsItem';

/** The row that a `SettingsGroup` shows while its server query has no data. */
export function QueryStatusItem({ query }: { query: UseQueryResult }) {
  if (!useIsOnline()) return <SettingsItem icon={WifiOff} title="Shown when you're online" />;
  if (!query.isError) return <SettingsItem title="Loading…" busy />;
  return (
    <SettingsItem
      icon={RotateCw}
      title="Try again"
      description={getErrorMessage(query.error)}
      onPress={() => void query.refetch()}
    />
  );
}
