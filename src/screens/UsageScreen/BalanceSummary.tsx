import { PLANS, sumBy } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { formatMinutes } from '../../billing';
import { Button, Card, SettingsGroup, SettingsItem, Stack, Text, useAsyncAction } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../utils/format';

export function BalanceSummary() {
  const navigation = useNavigation();
  const { billing, dependencies } = useServices();
  const { entitlements, availableMinutes, ownedPlans } = useEntitlements();
  const packMinutes = sumBy(entitlements, (entitlement) => entitlement.packMinutes);
  const [openSubscriptions] = useAsyncAction(() => dependencies.system.openUrl(billing.subscriptionsUrl));

  const planItems = ownedPlans.map(({ id, name, entitlementKey }) => {
    const entitlement = entitlements.find(({ key }) => key === entitlementKey);
    if (!entitlement?.expiresAt)
      return <SettingsItem key={id} icon={MessagesSquare} title={name} description="Yours to keep" />;
    const planMinutes = entitlement.creditsMinutes - entitlement.packMinutes;
    const nextPlan = Object.values(PLANS).find(
      (plan) => plan.kind === 'subscription' && plan.entitlementKey === entitlement.nextKey,
    );
    return (
      <SettingsItem
        key={id}
        icon={Sparkles}
        title={name}
        description={`${formatMinutes(planMinutes)} until ${formatDate(entitlement.expiresAt)}${nextPlan ? `, then ${nextPlan.name}` : ''}`}
      />
    );
  });

  return (
    <>
      <Card>
        <Stack gap="xs">
          <Text variant="figure">{formatMinutes(availableMinutes)} left</Text>
          <Text variant="supporting" color="textSecondary">
            A recording uses its length, rounded up to a minute. If processing fails, the minutes come back.
          </Text>
        </Stack>
        <Button label="Get more minutes" variant="tinted" onPress={() => navigation.navigate('Paywall')} />
      </Card>
      {(planItems.length > 0 || packMinutes > 0) && (
        <SettingsGroup title="What you have">
          {planItems}
          {packMinutes > 0 && (
            <SettingsItem
              icon={Timer}
              title="Minute packs"
              description={`${formatMinutes(packMinutes)}, no expiry`}
            />
          )}
          {ownedPlans.some(({ kind }) => kind === 'subscription') && (
            <SettingsItem
              icon={ExternalLink}
              title="Manage subscription"
              description="Change or cancel it in the store"
              onPress={openSubscriptions}
            />
          )}
        </SettingsGroup>
      )}
    </>
  );
}
