import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo } from 'react';
import { Header, MinorEmptyState, Screen, SectionHeading, Stack, VirtualList } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types';
import { BalanceSummary } from './BalanceSummary';
import { LedgerRow } from './LedgerRow';
import { AllowanceGroup, StorageLimitGroup } from './LimitGroups';
import { useStyles } from './UsageScreen.styles';

export function UsageScreen({ navigation }: ScreenProps<'Usage'>) {
  const styles = useStyles();
  const ledger = useRecordsBy('creditLedger', 'orgId', null);
  // A renewal and the expiry that it causes share one timestamp; the renewal counts as the later.
  const entries = useMemo(
    () => [...ledger].sort((first, second) => second.at - first.at || second.minutes - first.minutes),
    [ledger],
  );
  return (
    <Screen header={<Header title="Usage" onBack={navigation.goBack} />}>
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack style={styles.summary}>
            <BalanceSummary />
            <AllowanceGroup />
            <StorageLimitGroup />
            <SectionHeading title="History" />
          </Stack>
        }
        ListEmptyComponent={
          <MinorEmptyState
            icon={ReceiptText}
            message="Purchases and processed recordings will be listed here."
          />
        }
      />
    </Screen>
  );
}
