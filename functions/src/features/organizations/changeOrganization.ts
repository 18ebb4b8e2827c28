import type { Membership, OrganizationChange, Role } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { rotateInviteCode } from './invitations';
import { refreshDisplayName, updateMember } from './members';
import { deleteOrganization, leaveOrganization, removeMember } from './removeMember';
import { type OrganizationSession, runAsMember } from './session';
import {
  removeFieldDef,
  saveFieldDefs,
  setMinuteCap,
  updatePoolRules,
  updateSettings,
  updateVocabulary,
} from './settings';
import { addUnit, deleteUnit, renameUnit } from './units';

export function changeOrganization(
  context: ServerContext,
  userId: string,
  { orgId, change }: { orgId: string; change: OrganizationChange },
): Promise<void> {
  const scope = { orgId, userId };
  const runAs = (
    role: Role,
    runOperation: (session: OrganizationSession, actor: Membership) => void | Promise<void>,
  ) => runAsMember(context, scope, role, runOperation);

  switch (change.kind) {
    case 'update_settings':
      return runAs('admin', (session) => updateSettings(session, change.settings));
    case 'update_pool_rules':
      return runAs('manager', (session, actor) => updatePoolRules(session, actor, change.rules));
    case 'update_vocabulary':
      return runAs('admin', (session) => updateVocabulary(session, change));
    case 'rotate_invite_code':
      return runAs('manager', (session, actor) => rotateInviteCode(session, actor, change.unitId));
    case 'save_field_defs':
      return runAs('admin', (session, actor) => saveFieldDefs(session, actor, change.fieldDefs));
    case 'remove_field_def':
      return runAs('admin', (session) => removeFieldDef(session, change.fieldDefId));
    case 'add_unit':
      return runAs('manager', (session, actor) => addUnit(session, actor, change));
    case 'rename_unit':
      return runAs('manager', (session, actor) => renameUnit(session, actor, change));
    case 'delete_unit':
      return deleteUnit(context, scope, change);
    case 'update_member':
      return updateMember(context, scope, change.memberId, { role: change.role, unitId: change.unitId });
    case 'set_minute_cap':
      return runAs('admin', (session) => setMinuteCap(session, change));
    case 'remove_member':
      return removeMember(context, scope, change);
    case 'refresh_display_name':
      return runAs('member', refreshDisplayName);
    case 'leave':
      return leaveOrganization(context, scope);
    case 'delete_organization':
      return deleteOrganization(context, scope);
  }
}
