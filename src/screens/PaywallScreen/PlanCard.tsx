import { getPlanLimits, isDowngrade, type PlanKind } from '@cuemark/domain';
import { formatMinutes } from '../../billing';
import { Banner, Button, OptionCard, Text } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import type { PricedPlan } from '../../types';
import { formatDate, formatFileSize } from '../../utils/format';
import type { usePurchase } from './usePurchase';

function describePlan(plan: PricedPlan) {
  const { kind, minutes } = plan;
  const { question, generation, storageBytes } = getPlanLimits(plan);
  const limits = `Includes ${formatFileSize(storageBytes)} of cloud storage, and each month ${question.toLocaleString('en')} Assistant questions and ${generation.toLocaleString('en')} rewrites or Skill runs.`;
  const hours = `${minutes / 60} hours`;
  const descriptions = {
    subscription: {
      figureCaption: 'a month',
      tagline: `${formatMinutes(minutes)} a month`,
      description: `Every AI feature for ${hours} of recordings each month. Unused minutes don't carry over. ${limits}`,
    },
    consumable: {
      figureCaption: 'once',
      tagline: 'Never expires',
      description: `Every AI feature until you have used its ${hours}. Works with or without a plan. ${limits}`,
    },
    nonConsumable: {
      figureCaption: 'once',
      tagline: 'Yours to keep',
      description: `Turn any processed note into a comic of its key moments, ready to share. Up to ${generation} a month, or more with a plan.`,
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
  const { entitlements, ownedPlans } = useEntitlements();
  const isOwned = ownedPlans.some(({ id }) => id === plan.id);
  const isSubscription = plan.kind === 'subscription';
  const isSelected = purchase.planId === plan.id;
  const currentPlan = isSubscription ? ownedPlans.find(({ kind }) => kind === 'subscription') : undefined;
  const current = entitlements.find(({ key }) => key === currentPlan?.entitlementKey);
  const periodEnd = formatDate(current?.expiresAt ?? 0);

  function renderAction() {
    if (isOwned || (current && current.nextKey === plan.entitlementKey)) {
      const ownedLabel = isSubscription ? 'Your current plan' : 'You own this';
      return (
        <Text variant="label" color="success">
          {isOwned ? ownedLabel : `Your plan from ${periodEnd}`}
        </Text>
      );
    }
    const subscribeLabel = currentPlan ? 'Switch to' : 'Subscribe to';
    return (
      <>
        <Button
          label={`${isSubscription ? subscribeLabel : 'Buy'} ${plan.name}`}
          variant={isProminent ? 'filled' : 'tinted'}
          busy={purchase.isPurchasing && isSelected}
          disabled={purchase.isPurchasing && !isSelected}
          onPress={() => purchase.purchasePlan(plan, currentPlan?.id)}
        />
        {currentPlan && (
          <Text variant="caption" color="textTertiary" align="center">
            {isDowngrade(currentPlan.id, plan.id)
              ? `Starts on ${periodEnd}. You keep ${currentPlan.name} until then.`
              : 'Starts now, and you keep your unused minutes.'}
          </Text>
        )}
      </>
    );
  }

  return (
    <OptionCard title={plan.name} figure={plan.displayPrice} active={isOwned} {...describePlan(plan)}>
      {isSelected && purchase.notice && <Banner inset={false} {...purchase.notice} />}
      {renderAction()}
    </OptionCard>
  );
}
