import type { PlanKind } from '@cuemark/domain';
import { formatMinutes } from '../../billing';
import { Banner, Button, OptionCard, Text } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import type { PricedPlan } from '../../types';
import type { usePurchase } from './usePurchase';

function describePlan({ kind, minutes }: PricedPlan) {
  const hours = `${minutes / 60} hours`;
  const descriptions = {
    subscription: {
      figureCaption: 'a month',
      tagline: `${formatMinutes(minutes)} a month`,
      description: `Every AI feature for ${hours} of recordings each month. Unused minutes don't carry over.`,
    },
    consumable: {
      figureCaption: 'once',
      tagline: 'Never expires',
      description: `Every AI feature until you have used its ${hours}. Works with or without a plan.`,
    },
    nonConsumable: {
      figureCaption: 'once',
      tagline: 'Yours to keep',
      description: 'Turn any processed note into a comic of its key moments, ready to share.',
    },
  } satisfies Record<PlanKind, object>;
  return descriptions[kind];
}

interface PlanCardProps {
  plan: PricedPlan;
  purchase: ReturnType<typeof usePurchase>;
  isProminent: boolean;
}

export function PlanCard({ plan, purchase, isProminent }: PlanCardProps) {
  const { ownedPlans } = useEntitlements();
  const isOwned = ownedPlans.some(({ id }) => id === plan.id);
  const isSubscription = plan.kind === 'subscription';
  const isSelected = purchase.planId === plan.id;
  const subscribeLabel = ownedPlans.some(({ kind }) => kind === 'subscription')
    ? 'Switch to'
    : 'Subscribe to';

  return (
    <OptionCard title={plan.name} figure={plan.displayPrice} active={isOwned} {...describePlan(plan)}>
      {isSelected && purchase.notice && <Banner inset={false} {...purchase.notice} />}
      {isOwned ? (
        <Text variant="label" color="success">
          {isSubscription ? 'Your current plan' : 'You own this'}
        </Text>
      ) : (
        <Button
          label={`${isSubscription ? subscribeLabel : 'Buy'} ${plan.name}`}
          variant={isProminent ? 'filled' : 'tinted'}
          busy={purchase.isPurchasing && isSelected}
          disabled={purchase.isPurchasing && !isSelected}
          onPress={() => purchase.purchasePlan(plan)}
        />
      )}
    </OptionCard>
  );
}
