import { isEntitlementActive } from '@cuemark/domain';
import { Button, useAsyncAction, useToast } from '../../components';
import { useSignInGate } from '../../hooks/useSignInGate';
import { getServerTime } from '../../sync';

export function RestoreButton() {
  const { showToast } = useToast();
  const requireAccount = useSignInGate();
  const [restorePurchases, isRestoring] = useAsyncAction(async () => {
    const services = await requireAccount();
    if (!services) return;
    const entitlements = await services.billing.restore();
    const now = getServerTime(services.database, services.dependencies.clock);
    showToast(
      entitlements.some((entitlement) => isEntitlementActive(entitlement, now))
        ? 'Purchases restored'
        : 'No purchases to restore',
    );
  });
  return (
    <Button label="Restore purchases" variant="outlined" busy={isRestoring} onPress={restorePurchases} />
  );
}
