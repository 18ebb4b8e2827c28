import { createRiskContext, type RiskContext } from '@cuemark/domain';
import { useMemo } from 'react';
import type { Workspace } from '../workspaces';
import { useClock } from './useClock';

export function useRiskContext(workspace: Workspace): RiskContext {
  const { now } = useClock();
  return useMemo(() => createRiskContext(workspace, now), [workspace, now]);
}
