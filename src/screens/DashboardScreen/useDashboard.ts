import { useMemo } from 'react';
import { summarizeClients } from '../../clients';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useRecords, useRecordsBy } from '../../hooks/useRecords';
import { useRiskContext } from '../../hooks/useRiskContext';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useClients } from '../../hooks/useWorkspaceRecords';
import { buildDashboard } from '../../organizations';

/** The device replicates exactly the clients of the manager's subtree, so this needs no connection. */
export function useDashboard({ organization, managedMembers: members }: OrganizationView) {
  const { id: orgId } = organization;
  const storedClients = useClients(orgId);
  const followUps = useRecordsBy('followUps', 'orgId', orgId);
  const notes = useRecords('notes');
  const riskContext = useRiskContext(useWorkspaceById(orgId));
  const { today } = riskContext;
  const clients = useMemo(
    () => summarizeClients(storedClients, followUps, riskContext),
    [storedClients, followUps, riskContext],
  );
  const dashboard = useMemo(
    () => buildDashboard({ orgId, members, clients, notes, rules: organization, today }),
    [orgId, members, clients, notes, organization, today],
  );
  return { dashboard, clients, today };
}
