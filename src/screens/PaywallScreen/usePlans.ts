import { useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { PricedPlan } from '../../types';

type PlansState =
  { status: 'loading' } | { status: 'ready'; plans: PricedPlan[] } | { status: 'failed'; error: unknown };

/** The plans with the store's prices. Loads again when the connection changes. */
export function usePlans(): [state: PlansState, reloadPlans: () => void] {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PlansState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      (plans) => isCurrent && setState({ status: 'ready', plans }),
      (error: unknown) =>
        isCurrent &&
        setState((previous) => (previous.status === 'ready' ? previous : { status: 'failed', error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadPlans() {
    setState({ status: 'loading' });
    setReloadCount(reloadCount + 1);
  }
  return [state, reloadPlans];
}
