import { useDeferredValue, useMemo } from 'react';
import { getFigureContext, summarizeClients } from '../clients';
import type { Workspace } from '../workspaces';
import { useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useClients } from './useWorkspaceRecords';

/** The workspace's clients on this device, with what their figures are computed from. */
export function usePipelineClients(workspace: Workspace) {
  const storedClients = useDeferredValue(useClients(workspace.orgId));
  const followUps = useRecordsBy('followUps', 'orgId', workspace.orgId);
  const riskContext = useRiskContext(workspace);
  const { today } = riskContext;
  const figureContext = useMemo(() => getFigureContext(workspace, today), [workspace, today]);
  return useMemo(
    () => ({
      workspace,
      clients: summarizeClients(storedClients, followUps, riskContext),
      figureContext,
    }),
    [workspace, storedClients, followUps, riskContext, figureContext],
  );
}

export type PipelineClients = ReturnType<typeof usePipelineClients>;
