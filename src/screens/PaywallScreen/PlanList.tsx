import { groupBy, type PlanKind } from '@cuemark/domain';
import { useQuery } from '@tanstack/react-query';
import { ErrorState, LoadingState, SectionHeading, Stack } from '../../components';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { PlanCard } from './PlanCard';
import { usePurchase } from './usePurchase';

const SECTION_TITLES: Record<PlanKind, string> = {
  subscription: 'Monthly plans',
  consumable: 'One-off minute packs',
  nonConsumable: 'Extras',
};

/** The section of `firstKind` comes first. With an `orgId`, only the packs are listed, and bought for it. */
export function PlanList({ firstKind, orgId }: { firstKind: PlanKind; orgId: string | null }) {
  const { billing } = useServices();
  const {
    data: pricedPlans,
    error,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), refetchOnReconnect: true });
  const purchase = usePurchase(orgId);
  if (!pricedPlans && !error) return <LoadingState label="Loading prices" />;
  if (!pricedPlans)
    return (
      <ErrorState
        title="Plans aren't available right now"
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );

  const offeredPlans = pricedPlans.filter(({ kind }) => orgId === null || kind === 'consumable');
  const sections = [...groupBy(offeredPlans, (plan) => plan.kind)].sort(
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
