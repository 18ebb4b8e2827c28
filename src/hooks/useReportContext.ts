import { getMembershipId } from '@cuemark/domain';
import { FORMER_MEMBER_NAME, getMemberName } from '../organizations';
import type { ReportContext } from '../reports';
import type { Workspace } from '../workspaces';
import { useDatabaseReader } from './useDatabaseReader';

export function useReportContext(workspace: Workspace): ReportContext {
  const memberships = useDatabaseReader().getTable('memberships');
  return {
    workspace,
    getMemberName(userId) {
      const member = memberships.get(getMembershipId(workspace.orgId ?? '', userId ?? ''));
      return member ? getMemberName(member) : FORMER_MEMBER_NAME;
    },
  };
}
