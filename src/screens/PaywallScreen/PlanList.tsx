import { groupBy, type PlanKind } from '@cuemark/domain';
import { ErrorState, LoadingState, SectionHeading, Stack } from '../../components';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { PlanCard } from './PlanCard';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

const SECTION_TITLES: Record<PlanKind, string> = {
  subscription: 'Monthly plans',
  consumable: 'One-off minute packs',
  nonConsumable: 'Extras',
};

/** The section of `firstKind` comes first. */
export function PlanList({ firstKind }: { firstKind: PlanKind }) {
  const [state, reloadPlans] = usePlans();
  const purchase = usePurchase();
  if (state.status === 'loading') return <LoadingState label="Loading prices" />;
  if (state.status === 'failed')
    return (
      <ErrorState
        title="Plans aren't available right now"
        message={getErrorMessage(state.error)}
        onRetry={reloadPlans}
      />
    );

  const sections = [...groupBy(state.plans, (plan) => plan.kind)].sort(
    ([first], [second]) => Number(second === firstKind) - Number(first === firstKind),
  );
  return sections.map(([kind, plans]) => (
    <Stack key={kind} gap="md">
      <SectionHeading title={SECTION_TITLES[kind]} />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} purchase={purchase} isProminent={kind === firstKind} />
      ))}
    </Stack>
  ));
}
