import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo } from 'react';
import { Header, MinorEmptyState, Screen, SectionHeading, Stack, VirtualList } from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { useRecordsBy } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types';
import { BalanceSummary } from './BalanceSummary';
import { LedgerRow } from './LedgerRow';
import { AllowanceGroup, SharedAllowanceGroup, StorageLimitGroup } from './LimitGroups';
import { MemberMinutes, SharedBalance } from './SharedMinutes';
import { useStyles } from './UsageScreen.styles';

export function UsageScreen({ navigation, route }: ScreenProps<'Usage'>) {
  const styles = useStyles();
  const view = useOrganization(route.params?.orgId ?? null);
  const ledger = useRecordsBy('creditLedger', 'orgId', view?.organization.id ?? null);
  // A renewal and the expiry that it causes share one timestamp; the renewal counts as the later.
  const entries = useMemo(
    () => [...ledger].sort((first, second) => second.at - first.at || second.minutes - first.minutes),
    [ledger],
  );
  return (
    <Screen
      header={
        <Header
          title={view ? 'Shared minutes' : 'Usage'}
          caption={view?.organization.name}
          onBack={navigation.goBack}
        />
      }
    >
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Stack style={styles.summary}>
            {view ? (
              <>
                <SharedBalance view={view} />
                <MemberMinutes view={view} />
                <SharedAllowanceGroup orgId={view.organization.id} />
              </>
            ) : (
              <>
                <BalanceSummary />
                <AllowanceGroup />
                <StorageLimitGroup />
              </>
            )}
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
