import { createId, createWorkspaceRecord, type OrganizationChange } from '@cuemark/domain';
import { seedNote, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { createTombstone } from '../../functions/src/data/common/records';
import { changeOrganization } from '../../functions/src/features/organizations/changeOrganization';
import { joinOrganization } from '../../functions/src/features/organizations/enrollment';
import { moveNote } from '../../functions/src/features/organizations/moveNote';
import { createAccountDeletionHook } from '../../functions/src/features/organizations/removeMember';
import { removeRecords } from '../../functions/src/features/sync/removeRecords';
import { OrganizationApi } from '../../src/organizations';
import { createTestProduct } from '../support/clientRecords';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { createSeedUser, type SeededTeam, seedOrganization, seedTeam } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';
import { synthesizeSignal } from '../support/speechFixtures';
import { SyncDevice } from '../support/SyncDevice';

const context = getServerContext();
let team: SeededTeam;

beforeEach(async () => {
  team = await seedTeam();
});

const applyChange = ({ userId }, change: OrganizationChange, orgId = team.orgId) =>
  changeOrganization(context, userId, { orgId, change });
const joinWithCode = (user, inviteCode: string) =>
  joinOrganization(context, user, { inviteCode, displayName: 'Jo' });
const expectRefusal = (operation: Promise<unknown>, code: string) =>
  expect(operation).rejects.toMatchObject({ code });
const getPrivateCollection = ({ userId }, name: string) =>
  context.firestore.collection(`users/${userId}/${name}`);
const readLink = async (user) =>
  (await getPrivateCollection(user, 'organizationLinks').doc(team.orgId).get()).data();

describe('joining', () => {
  test('a code adds a member to the root unit, keeps an existing role, and stops working when rotated', async () => {
    const [user, inviteCode] = [createSeedUser(), await team.readInviteCode()];
    await Promise.all([joinWithCode(user, inviteCode), joinWithCode(team.admin, inviteCode)]);
    expect(await readLink(user)).toMatchObject({ role: 'member', unitId: team.rootUnitId });
    expect(await readLink(team.admin)).toMatchObject({ role: 'admin' });

    await applyChange(team.admin, { kind: 'rotate_invite_code' });
    await expectRefusal(joinWithCode(createSeedUser(), inviteCode), 'invite_code_unknown');
  });

  test('creating and joining store the workspace on a device whose listeners deliver nothing', async () => {
    const { userId, server } = await connectTestUser();
    const ignoreListener = () => () => undefined;
    const documents = { ...server.documents, watchQuery: ignoreListener, watchDocument: ignoreListener };
    const device = await SyncDevice.start(userId, { ...server, documents });
    const api = new OrganizationApi(server, device.network, device.engine);
    const created = await api.createOrganization({
      ...(await team.readOrganization()),
      name: 'Hill Homes',
      requestId: createId(),
      displayName: 'Jo',
    });
    const joined = await api.joinOrganization({ inviteCode: await team.readInviteCode(), displayName: 'Jo' });
    device.engine.stop();

    const workspaces = [created, joined].map(({ orgId }) => [
      device.getRecord('organizations', orgId).name,
      device.getRecord('organizationLinks', orgId).role,
    ]);
    expect(workspaces).toEqual([
      ['Hill Homes', 'admin'],
      ['Harbour Homes', 'member'],
    ]);
  });

  test('after 10 wrong guesses the right code is refused too', async () => {
    const user = createSeedUser();
    for (let guessIndex = 0; guessIndex < 10; guessIndex++) {
      await expectRefusal(joinWithCode(user, `0000000${guessIndex}`), 'invite_code_unknown');
    }
    await expectRefusal(joinWithCode(user, await team.readInviteCode()), 'rate_limited');
  });
});

describe('units', () => {
  test('the tree ends at depth 5, and siblings have different names', async () => {
    const addUnit = (unitId: string, parentId: string, name = unitId) =>
      applyChange(team.admin, { kind: 'add_unit', unitId, parentId, name });
    await addUnit('depth3', team.northId);
    await addUnit('depth4', 'depth3');
    await addUnit('depth5', 'depth4');
    await expectRefusal(addUnit('depth6', 'depth5'), 'unit_too_deep');
    await expectRefusal(addUnit('duplicate', team.rootUnitId, 'NORTH'), 'unit_name_taken');
    await expectRefusal(
      applyChange(team.admin, { kind: 'delete_unit', unitId: 'depth4', targetUnitId: team.northId }),
      'unit_has_children',
    );
  });

  test('deleting a unit moves its members with their clients', async () => {
    const [client] = await team.addClients(team.member);
    const deleteUnit = (actor, unitId: string) =>
      applyChange(actor, { kind: 'delete_unit', unitId, targetUnitId: team.southId });
    await expectRefusal(deleteUnit(team.manager, team.northId), 'permission_denied');
    await expectRefusal(deleteUnit(team.admin, team.rootUnitId), 'permission_denied');
    await deleteUnit(team.admin, team.northId);

    expect(await team.readRecord('units', team.northId)).toMatchObject({ isTombstone: true });
    expect(await readLink(team.member)).toMatchObject({ unitId: team.southId });
    expect(await team.readRecord('clients', client.id)).toMatchObject({
      unitPath: [team.rootUnitId, team.southId],
      reassignedAt: null,
    });
  });

  test('the daily job moves the clients that an interrupted unit change skipped', async () => {
    const [client] = await team.addClients(team.member);
    await team.addMember(team.member, 'Noah North', 'member', team.southId);
    await team.runDailyJob();

    expect((await team.readRecord('clients', client.id)).unitPath).toEqual([team.rootUnitId, team.southId]);
    expect((await getPrivateCollection(team.manager, 'accessChanges').get()).size).toBe(1);
  });
});

describe('leaving and removal', () => {
  test("a removed member's products are transferred to an admin after the creator is demoted", async () => {
    const { admin, manager, member, rootUnitId: unitId } = team;
    const [product] = await team.addRecords('products', [createTestProduct({}, team.getWorkspace(member))]);
    await applyChange(admin, { kind: 'update_member', memberId: manager.userId, role: 'admin', unitId });
    await applyChange(admin, { kind: 'update_member', memberId: admin.userId, role: 'member', unitId });
    await applyChange(member, { kind: 'leave' });
    expect(await team.readRecord('products', product.id)).toMatchObject({ ownerId: manager.userId });
  });

  test('removal hands over clients up to the limit and products with their attachments', async () => {
    const { member, otherMember: successor } = team;
    const [inviteCode, clients] = await Promise.all([
      team.readInviteCode(),
      team.addClients(member, Array(3).fill({ needs: 'Garden' })),
      team.addClients(successor, 18),
    ]);
    const products = await team.addRecords(
      'products',
      Array.from({ length: 31 }, () => createTestProduct({}, team.getWorkspace(member))),
    );
    await team.addRecords('attachments', [
      { ...createWorkspaceRecord('plan', team.getWorkspace(member), 0), productId: products[0].id },
    ]);
    await applyChange(team.admin, {
      kind: 'remove_member',
      memberId: member.userId,
      successorId: successor.userId,
    });

    expect([await team.countClients(successor), await team.countClients(null)]).toEqual([20, 1]);
    expect(await team.readRecord('clients', clients[0].id)).toMatchObject({ needs: 'Garden' });
    expect((await team.getCollection('products').where('ownerId', '==', successor.userId).get()).size).toBe(
      31,
    );
    expect(await team.readRecord('attachments', 'plan')).toMatchObject({ ownerId: successor.userId });
    expect(await readLink(member)).toMatchObject({ isTombstone: true });
    await expectRefusal(joinWithCode(member, inviteCode), 'invite_code_unknown');
  });

  test("the successor, and nobody else, edits and deletes a former member's notes", async () => {
    const { orgId, member } = team;
    const [successor, colleague] = await Promise.all(
      ['Sam', 'Cleo'].map(async (name) => team.addMember(await connectTestUser(), name)),
    );
    const createRecord = (name, id: string, { userId } = member) =>
      createSampleRecord(name, { userId, orgId }, { id });
    const noteIds = ['note', ...Array.from({ length: 30 }, () => createId())];
    await team.addRecords(
      'notes',
      noteIds.map((id) => createRecord('notes', id)),
    );
    const childNames = ['attachments', 'todos', 'corrections'];
    for (const name of childNames) await team.addRecords(name, [createRecord(name, 'child')]);
    await team.addRecords('corrections', [createTombstone(createRecord('corrections', 'reverted'))]);
    await applyChange(team.admin, {
      kind: 'remove_member',
      memberId: member.userId,
      successorId: successor.userId,
    });

    const writeRecord = ({ server }, path: string, kind = 'update', fields: object = { updatedAt: 2000 }) =>
      server.documents.runTransaction([], () => ({
        writes: [{ path: `organizations/${orgId}/${path}`, kind, fields: { ...fields, lastWrites: [] } }],
      }));
    for (const path of ['notes/note', ...childNames.map((name) => `${name}/child`)]) {
      await writeRecord(successor, path);
      await expectRefusal(writeRecord(colleague, path), 'permission_denied');
    }
    await writeRecord(
      successor,
      'corrections/reverted',
      'set',
      createRecord('corrections', 'reverted', successor),
    );
    const handedOverNotes = team
      .getCollection('notes')
      .where('ownerId', '==', successor.userId)
      .where('isHandedOver', '==', true);
    expect((await handedOverNotes.get()).size).toBe(31);
    const removal = { collection: 'notes' as const, orgId, records: [{ id: 'note', updatedAt: 2000 }] };
    expect((await removeRecords(context, colleague.userId, removal)).results).toMatchObject([
      { outcome: 'refused' },
    ]);
    await removeRecords(context, successor.userId, removal);
    expect(await team.readRecord('todos', 'child')).toMatchObject({ isTombstone: true });
  });

  test('the last admin cannot leave, step down or delete the account until there is a successor', async () => {
    const { admin, manager, rootUnitId: unitId } = team;
    const [product] = await team.addRecords('products', [createTestProduct({}, team.getWorkspace(admin))]);
    await team.addClients(admin);
    await expectRefusal(applyChange(admin, { kind: 'leave' }), 'last_admin');
    await expectRefusal(
      applyChange(admin, { kind: 'update_member', memberId: admin.userId, role: 'member', unitId }),
      'last_admin',
    );
    await expectRefusal(createAccountDeletionHook(context)(admin.userId), 'last_admin');

    await applyChange(admin, { kind: 'update_member', memberId: manager.userId, role: 'admin', unitId });
    await createAccountDeletionHook(context)(admin.userId);
    expect(await readLink(admin)).toMatchObject({ isTombstone: true });
    expect(await team.readRecord('products', product.id)).toMatchObject({ ownerId: manager.userId });
    expect(await team.countClients(null)).toBe(1);
  });

  test('a sole member deletes the organisation with its code and media', async () => {
    const { admin, orgId, readInviteCode, readOrganization, readRecord } =
      await seedOrganization(createSeedUser());
    const inviteCode = await readInviteCode();
    const note = await seedNote(admin.userId, { orgId, audioPath: synthesizeSignal('anullsrc', 100) });
    await applyChange(admin, { kind: 'delete_organization' }, orgId);

    expect([await readOrganization(), await readRecord('notes', note.id)]).toEqual([undefined, undefined]);
    expect(await context.mediaServer.getSize(note.remoteUrl)).toBeNull();
    await expectRefusal(joinWithCode(createSeedUser(), inviteCode), 'invite_code_unknown');
  });
});

describe('moving a note', () => {
  const SEGMENTS = [
    {
      id: 's1',
      speaker: 'Speaker 1',
      startMs: 0,
      endMs: 3000,
      text: 'Maria will send the contract by Friday.',
    },
  ];
  const moveToTeam = (noteId: string, orgId = team.orgId) =>
    moveNote(context, team.member.userId, { orgId, noteId });

  test('moves the transcript, outputs and to-dos too, drops a private client, and cannot be reversed', async () => {
    const note = await seedProcessedNote(team.member.userId, SEGMENTS, { clientId: 'privateClient' });
    const countLiveRecords = (getCollection) =>
      Promise.all(
        ['notes', 'transcripts', 'aiOutputs', 'todos'].map(
          async (name) =>
            (await getCollection(name).get()).docs.filter((record) => !record.get('isTombstone')).length,
        ),
      );
    await moveToTeam(note.id);
    await moveToTeam(note.id);

    expect(await countLiveRecords(team.getCollection)).toEqual([1, 1, 7, 1]);
    expect(await countLiveRecords((name: string) => getPrivateCollection(team.member, name))).toEqual([
      0, 0, 0, 0,
    ]);
    expect(await team.readRecord('notes', note.id)).toMatchObject({
      workspace: 'org',
      orgId: team.orgId,
      clientId: null,
    });
    await expectRefusal(
      moveToTeam(note.id, (await seedOrganization(team.member)).orgId),
      'note_already_moved',
    );
  });

  test("keeps the link to one of the organisation's clients", async () => {
    const [{ id: clientId }] = await team.addClients(team.member);
    const note = await seedNote(team.member.userId, { clientId });
    await moveToTeam(note.id);
    expect(await team.readRecord('notes', note.id)).toMatchObject({ clientId });
  });

  test("changes nothing during a job, without its audio, or when a teammate's note has its id", async () => {
    const { userId } = team.member;
    const audio = { extension: 'wav', mime: 'audio/wav', sizeBytes: 1, chunkCount: 0 };
    await expectRefusal(moveToTeam((await seedNote(userId, { status: 'processing' })).id), 'note_processing');
    await expectRefusal(moveToTeam((await seedNote(userId, { audio })).id), 'note_media_missing');
    await expectRefusal(moveToTeam((await seedNote(team.admin.userId)).id), 'not_found');

    const id = createId();
    await Promise.all([
      seedNote(team.admin.userId, { id, orgId: team.orgId }),
      seedProcessedNote(userId, SEGMENTS, { id }),
    ]);
    await expect(moveToTeam(id)).rejects.toThrow('ALREADY_EXISTS');
    expect((await team.getCollection('notes').get()).docs.map((note) => note.get('ownerId'))).toEqual([
      team.admin.userId,
    ]);
    expect((await team.getCollection('transcripts').get()).size).toBe(0);
  });
});
