import { createRiskContext, MINUTE_MS, type RiskContext } from '@cuemark/domain';
import { useEffect, useMemo, useState } from 'react';
import type { Workspace } from '../workspaces';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Follows the clock, because a tab stays mounted overnight. */
export function useRiskContext(workspace: Workspace): RiskContext {
  const { clock, lifecycle } = useServices().dependencies;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refreshTime = () => setNow(clock.now());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);
  return useMemo(() => createRiskContext(workspace, now), [workspace, now]);
}
