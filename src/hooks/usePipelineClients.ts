import { createFigureContext } from '@cuemark/domain';
import { useDeferredValue, useMemo } from 'react';
import { summarizeClients } from '../clients';
import type { Workspace } from '../workspaces';
import { useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useClients } from './useWorkspaceRecords';

/** The workspace's clients on this device, with what their figures are computed from. */
export function usePipelineClients(workspace: Workspace) {
  const storedClients = useDeferredValue(useClients(workspace.orgId));
  const followUps = useRecordsBy('followUps', 'orgId', workspace.orgId);
  const riskContext = useRiskContext(workspace);
  return useMemo(
    () => ({
      workspace,
      clients: summarizeClients(storedClients, followUps, riskContext),
      figureContext: createFigureContext(workspace, riskContext.today),
    }),
    [workspace, storedClients, followUps, riskContext],
  );
}

export type PipelineClients = ReturnType<typeof usePipelineClients>;
