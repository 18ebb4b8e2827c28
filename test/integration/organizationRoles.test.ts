import { createId, createWorkspaceRecord, type OrganizationChange } from '@cuemark/domain';
import { seedNote } from '../../dev/demo/serverSeeds';
import { WorkspaceCache } from '../../functions/src/data/assistant/WorkspaceCache';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { addComments } from '../../functions/src/features/organizations/comments';
import { createOrganizationClients } from '../../functions/src/features/organizations/createClients';
import {
  deletePooledClients,
  listDeletedClients,
  restoreClients,
} from '../../functions/src/features/organizations/deletedClients';
import { findDuplicateHolders, mergeClients } from '../../functions/src/features/organizations/duplicates';
import { getInviteCode } from '../../functions/src/features/organizations/invitations';
import {
  countFollowUps,
  listContactedClients,
} from '../../functions/src/features/organizations/memberActivity';
import { moveNote } from '../../functions/src/features/organizations/moveNote';
import { assignClients, claimClient } from '../../functions/src/features/organizations/pool';
import { saveOrganizationFollowUps } from '../../functions/src/features/organizations/saveFollowUps';
import { listTeamFollowUps } from '../../functions/src/features/organizations/teamFollowUps';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { createTestClient, createTestFollowUp } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { createSeedUser, type SeededTeam, seedTeam } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';

const context = getServerContext();
const ADMINS = ['admin'];
const ROOT_SUPERVISORS = [...ADMINS, 'rootManager'];
const NORTH_SUPERVISORS = [...ROOT_SUPERVISORS, 'manager'];
const SUPERVISORS = [...NORTH_SUPERVISORS, 'otherManager'];
const MEMBERS = [...SUPERVISORS, 'member', 'otherMember'];
const CALLERS = [...MEMBERS, 'formerAdmin', 'outsider'];

let team: SeededTeam;
let callers: Record<string, { userId: string }>;

beforeAll(async () => {
  team = await seedTeam();
  const rootManager = await team.addMember(createSeedUser(), 'Root Manager', 'manager');
  const formerAdmin = await team.addMember(createSeedUser(), 'Former Admin', 'admin');
  await applyChange(formerAdmin.userId, { kind: 'leave' });
  const { admin, manager, otherManager, member, otherMember } = team;
  callers = {
    admin,
    rootManager,
    manager,
    otherManager,
    member,
    otherMember,
    formerAdmin,
    outsider: createSeedUser(),
  };
});

const applyChange = (userId: string, change: OrganizationChange) =>
  changeOrganization(context, userId, { orgId: team.orgId, change });
const addNorthMember = async (role = 'member') =>
  (await team.addMember(createSeedUser(), 'Target', role, team.northId)).userId;
const addClient = async (assignee = team.member) => (await team.addClients(assignee))[0].id;

async function saveFollowUp(userId: string) {
  const records = [createTestFollowUp({ clientId: await addClient(), at: Date.now() })];
  const { results } = await saveOrganizationFollowUps(context, userId, { orgId: team.orgId, records });
  if (results[0].outcome === 'refused') throw results[0];
}

async function addComment(userId: string, collection, fields: object) {
  const { orgId } = team;
  const records = [createSampleRecord(collection, { userId, orgId }, fields)];
  const { results } = await addComments(context, userId, collection, { orgId, records });
  if (results[0].outcome === 'refused') throw results[0];
}

async function deleteOwnClient() {
  const records = await team.addClients(team.member);
  await removeRecords(context, team.member.userId, { collection: 'clients', orgId: team.orgId, records });
  return records[0].id;
}

const createFieldDef = (userId: string) => ({
  ...createWorkspaceRecord(createId(), { userId, orgId: team.orgId }, 0),
  ...{
    scope: 'client',
    templateId: 'general',
    key: 'loan',
    label: 'Loan',
    type: 'text',
    options: [],
    required: false,
    order: 0,
  },
});

/** Every target is in the unit North. */
const OPERATIONS: [name: string, permittedCallers: string[], run: (userId: string) => Promise<unknown>][] = [
  [
    'update the settings',
    ADMINS,
    (id) => applyChange(id, { kind: 'update_settings', settings: { currency: 'EUR' } }),
  ],
  [
    'save a field',
    ADMINS,
    (id) => applyChange(id, { kind: 'save_field_defs', fieldDefs: [createFieldDef(id)] }),
  ],
  ['remove a field', ADMINS, (id) => applyChange(id, { kind: 'remove_field_def', fieldDefId: createId() })],
  [
    'update the pool rules',
    ROOT_SUPERVISORS,
    (id) =>
      applyChange(id, {
        kind: 'update_pool_rules',
        rules: { poolReleaseDays: 30, poolClaimLimit: 100, keepWonClients: false },
      }),
  ],
  [
    'change the vocabulary',
    ADMINS,
    (id) => applyChange(id, { kind: 'update_vocabulary', savedTerms: [], removedIds: [] }),
  ],
  ['rotate the invite code', SUPERVISORS, (id) => applyChange(id, { kind: 'rotate_invite_code' })],
  [
    'add a unit',
    NORTH_SUPERVISORS,
    (id) => applyChange(id, { kind: 'add_unit', unitId: createId(), parentId: team.northId, name: id }),
  ],
  [
    'rename a unit',
    NORTH_SUPERVISORS,
    (id) => applyChange(id, { kind: 'rename_unit', unitId: team.northId, name: id }),
  ],
  [
    'delete a unit',
    NORTH_SUPERVISORS,
    async (id) =>
      applyChange(id, {
        kind: 'delete_unit',
        unitId: await team.addUnit(createId(), team.northId),
        targetUnitId: team.northId,
      }),
  ],
  [
    'promote to manager',
    NORTH_SUPERVISORS,
    async (id) =>
      applyChange(id, {
        kind: 'update_member',
        memberId: await addNorthMember(),
        role: 'manager',
        unitId: team.northId,
      }),
  ],
  [
    'promote to admin',
    ADMINS,
    async (id) =>
      applyChange(id, {
        kind: 'update_member',
        memberId: await addNorthMember(),
        role: 'admin',
        unitId: team.northId,
      }),
  ],
  [
    'demote an admin',
    ADMINS,
    async (id) =>
      applyChange(id, {
        kind: 'update_member',
        memberId: await addNorthMember('admin'),
        role: 'member',
        unitId: team.northId,
      }),
  ],
  [
    'move a member to South',
    ROOT_SUPERVISORS,
    async (id) =>
      applyChange(id, {
        kind: 'update_member',
        memberId: await addNorthMember(),
        role: 'member',
        unitId: team.southId,
      }),
  ],
  [
    'remove a member',
    NORTH_SUPERVISORS,
    async (id) =>
      applyChange(id, { kind: 'remove_member', memberId: await addNorthMember(), successorId: null }),
  ],
  [
    'remove an admin',
    ADMINS,
    async (id) =>
      applyChange(id, { kind: 'remove_member', memberId: await addNorthMember('admin'), successorId: null }),
  ],
  ['refresh their name', MEMBERS, (id) => applyChange(id, { kind: 'refresh_display_name' })],
  [
    'create a client',
    MEMBERS,
    (id) => createOrganizationClients(context, id, { orgId: team.orgId, records: [createTestClient()] }),
  ],
  [
    'claim a client',
    MEMBERS,
    async (id) => claimClient(context, id, { orgId: team.orgId, clientId: await addClient(null) }),
  ],
  [
    'release a client',
    [...NORTH_SUPERVISORS, 'member'],
    async (id) =>
      assignClients(context, id, { orgId: team.orgId, clientIds: [await addClient()], assigneeId: null }),
  ],
  [
    'assign a pooled client',
    NORTH_SUPERVISORS,
    async (id) =>
      assignClients(context, id, {
        orgId: team.orgId,
        clientIds: [await addClient(null)],
        assigneeId: team.member.userId,
      }),
  ],
  [
    'reassign a client to South',
    ROOT_SUPERVISORS,
    async (id) =>
      assignClients(context, id, {
        orgId: team.orgId,
        clientIds: [await addClient()],
        assigneeId: team.otherMember.userId,
      }),
  ],
  [
    'comment on a client',
    [...NORTH_SUPERVISORS, 'member'],
    async (id) => addComment(id, 'clientComments', { clientId: await addClient() }),
  ],
  [
    'comment on a shared note',
    MEMBERS,
    async (id) =>
      addComment(id, 'noteComments', {
        noteId: (await seedNote(team.member.userId, { orgId: team.orgId })).id,
      }),
  ],
  ['add a follow-up', [...NORTH_SUPERVISORS, 'member'], saveFollowUp],
  [
    'move their note',
    MEMBERS,
    async (id) => moveNote(context, id, { orgId: team.orgId, noteId: (await seedNote(id)).id }),
  ],
  [
    "read North's invite code",
    NORTH_SUPERVISORS,
    (id) => getInviteCode(context, id, { orgId: team.orgId, unitId: team.northId }),
  ],
  [
    "rotate North's invite code",
    NORTH_SUPERVISORS,
    (id) => applyChange(id, { kind: 'rotate_invite_code', unitId: team.northId }),
  ],
  [
    'delete pooled clients',
    SUPERVISORS,
    async (id) => deletePooledClients(context, id, { orgId: team.orgId, clientIds: [await addClient(null)] }),
  ],
  ['buy shared minutes', ADMINS, (userId) => preparePurchase(context, { userId, orgId: team.orgId })],
  [
    "cap a member's shared minutes",
    ADMINS,
    (id) => applyChange(id, { kind: 'set_minute_cap', memberId: team.member.userId, capMinutes: 60 }),
  ],
  [
    'look for duplicates',
    MEMBERS,
    (id) =>
      findDuplicateHolders({ ...context, cache: new WorkspaceCache(context.firestore) }, id, {
        orgId: team.orgId,
        client: createTestClient(),
        excludedIds: [],
      }),
  ],
  [
    "merge a member's clients",
    ['member'],
    async (id) => {
      const [client, duplicate] = await team.addClients(team.member, 2);
      return mergeClients(context, id, { orgId: team.orgId, client, duplicate });
    },
  ],
  ['list deleted clients', SUPERVISORS, (id) => listDeletedClients(context, id, team)],
  [
    'restore a client',
    NORTH_SUPERVISORS,
    async (id) => restoreClients(context, id, { orgId: team.orgId, clientIds: [await deleteOwnClient()] }),
  ],
  [
    'change the stages',
    ADMINS,
    (id) => applyChange(id, { kind: 'update_settings', settings: { stages: [] } }),
  ],
  [
    "list the team's follow-ups",
    SUPERVISORS,
    (id) => listTeamFollowUps(context, id, { orgId: team.orgId, memberId: null, since: 0, cursor: null }),
  ],
  [
    "list a member's follow-ups",
    NORTH_SUPERVISORS,
    (id) =>
      listTeamFollowUps(context, id, {
        orgId: team.orgId,
        memberId: team.member.userId,
        since: 0,
        cursor: null,
      }),
  ],
  ['count follow-ups', SUPERVISORS, (id) => countFollowUps(context, id, team)],
  [
    'list contacted clients',
    NORTH_SUPERVISORS,
    (id) => listContactedClients(context, id, { orgId: team.orgId, memberId: team.member.userId }),
  ],
];

test.each(OPERATIONS)('the roles that may %s', async (_name, permittedCallers, runOperation) => {
  const outcomes = {};
  for (const name of CALLERS) {
    outcomes[name] = await runOperation(callers[name].userId).then(
      () => 'permitted',
      (error) => error.code ?? error,
    );
  }
  expect(outcomes).toEqual(
    Object.fromEntries(
      CALLERS.map((name) => [name, permittedCallers.includes(name) ? 'permitted' : 'permission_denied']),
    ),
  );
});

test.each(CALLERS)('%s cannot delete an organisation that has other members', async (name) => {
  await expect(applyChange(callers[name].userId, { kind: 'delete_organization' })).rejects.toMatchObject({
    code: name === 'admin' ? 'organization_not_empty' : 'permission_denied',
  });
});
