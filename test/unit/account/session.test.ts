import { createCommonError, MINUTE_MS } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { createSession } from '../../../src/services/session';
import { createSyncServices } from '../../../src/services/syncServices';
import { encodeLine } from '../../../src/storage/fileFormat';
import { CrashingFileStore } from '../../support/CrashingFileStore';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { createSampleRecord } from '../../support/sampleRecords';

const runPendingWork = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

async function launchApp({
  files = new CrashingFileStore(),
  values = new Map(),
  isAuthRestored = true,
} = {}) {
  const server = new MemorySyncServer();
  const auth = createStore(() => ({ account: null }));
  const network = createStore(() => ({ isOnline: true }));
  const deletions = createStore(() => ({ userId: null }));
  const dependencies = {
    removeTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    clock: Date,
    files,
    network,
    lifecycle: createStore(() => ({ isForeground: true })),
    keyValueStorage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
      removeItem: async (key) => values.delete(key),
    },
    backend: {
      connect: (userId) => server.connect(userId),
      watchAccountDeletion: (userId, onDeleted) =>
        deletions.subscribe((deletion) => deletion.userId === userId && onDeleted()),
      watchServerTime: () => jest.fn(),
      auth: {
        async verifyCode(email) {
          auth.setState({ account: { userId: email, email } });
          return auth.getState().account;
        },
        signOut: async () => auth.setState({ account: null }),
        subscribe(listener) {
          if (isAuthRestored) listener(auth.getState().account);
          return auth.subscribe(({ account }) => listener(account));
        },
      },
    },
  };
  const preferences = createStore(() => ({ endedSessionEmail: null }));
  const session = createSession(dependencies as never, preferences as never, (context) => ({
    ...context,
    ...createSyncServices(context),
  }));
  await runPendingWork();

  function getServices() {
    const state = session.store.getState();
    if (state.status !== 'ready') throw new Error(`status is ${state.status}`);
    return state.services;
  }
  function addNote(fields: object) {
    const { database } = getServices();
    const note = createSampleRecord('notes', { userId: database.ownerId, orgId: null }, fields);
    return database.runTransaction((transaction) => transaction.create('notes', note));
  }
  const getNotes = () => getServices().database.getTable('notes').getAll();
  function confirmDeletion(userId: string) {
    deletions.setState({ userId });
    return runPendingWork();
  }
  return {
    session,
    preferences,
    dependencies,
    confirmDeletion,
    server,
    auth,
    network,
    files,
    values,
    getServices,
    addNote,
    getNotes,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('adopts local-only records, tables and files, whichever file operation a crash interrupts', async () => {
  let crashCount = 0;
  for (let hasCrashed = true; hasCrashed; crashCount++) {
    const app = await launchApp();
    await app.addNote({ id: 'note' });
    await app.getServices().files.writeFile('media/note.m4a', 'audio');
    await app
      .getServices()
      .database.runTransaction((transaction) => transaction.setLocal({ name: 'devices' }, { id: 'card' }));
    app.files.remainingChangeCount = crashCount;
    hasCrashed = await app.session.signIn('ana', '123456').then(
      () => false,
      () => true,
    );

    // The account must also open before Firebase Auth has restored it.
    const relaunchedApp = await launchApp({
      files: app.files.restart(),
      values: app.values,
      isAuthRestored: false,
    });
    const { database, files, sync } = relaunchedApp.getServices();
    expect(relaunchedApp.getNotes()).toMatchObject([{ id: 'note', ownerId: 'ana' }]);
    expect(sync.store.getState().waitingCount).toBe(1);
    expect(database.getLocalTable({ name: 'devices' }).getAll()).toEqual([{ id: 'card' }]);
    expect(await files.readText('media/note.m4a')).toBe('audio');
    expect(await relaunchedApp.files.listDirectory('accounts/local')).toEqual([]);
    await app.session.dispose();
  }
  expect(crashCount).toBeGreaterThan(5);
});

test("keeps unsynced work through sign-out, out of another account's reach", async () => {
  const { session, server, network, addNote, getNotes } = await launchApp();
  await session.signIn('ana', '123456');
  network.setState({ isOnline: false });
  await addNote({ id: 'unsynced' });
  await session.signOut();
  expect(getNotes()).toEqual([]);

  network.setState({ isOnline: true });
  await session.signIn('ben', '123456');
  await runPendingWork();
  expect([getNotes(), server.dataByPath.size]).toEqual([[], 0]);

  await session.signOut();
  await session.signIn('ana', '123456');
  await runPendingWork();
  expect([...server.dataByPath.keys()]).toEqual(['users/ana/notes/unsynced']);
});

test('refuses sign-out during a recording, and defers a revoked sign-in until it stops', async () => {
  const { session, auth, addNote, getServices } = await launchApp();
  await session.signIn('ana', '123456');
  await addNote({ id: 'live', status: 'recording' });
  await expect(session.signOut()).rejects.toMatchObject({ code: 'recording_in_progress' });

  auth.setState({ account: null });
  await runPendingWork();
  expect(getServices().account.userId).toBe('ana');
  await getServices().database.runTransaction((transaction) =>
    transaction.update('notes', 'live', { status: 'local' }),
  );
  await runPendingWork();
  expect(getServices().account).toBeNull();
});

test('reports a session that the server ended, but not a sign-out or a deletion', async () => {
  const { session, auth, preferences, confirmDeletion } = await launchApp();
  await session.signIn('ana', '123456');
  await session.signOut();
  await runPendingWork();
  expect(preferences.getState().endedSessionEmail).toBeNull();

  await session.signIn('ana', '123456');
  auth.setState({ account: null });
  await runPendingWork();
  expect(preferences.getState().endedSessionEmail).toBe('ana');

  await confirmDeletion('ana');
  expect(preferences.getState().endedSessionEmail).toBeNull();
});

test("removes the account's directory only after the server deleted the account", async () => {
  const { session, server, files, addNote, getNotes, getServices } = await launchApp();
  await session.signIn('ana', '123456');
  await addNote({});
  server.callables.deleteAccount = () => {
    throw createCommonError('network_unavailable', 'Offline');
  };
  await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'network_unavailable' });
  expect(getNotes()).toHaveLength(1);

  server.callables.deleteAccount = () => null;
  await session.deleteAccount();
  expect([getServices().account, await files.listDirectory('accounts/ana')]).toEqual([null, []]);
});

test.each(['signed in', 'signed out', 'replaced by another'])(
  'erases an account that is deleted elsewhere while it is %s',
  async (state) => {
    const { session, dependencies, confirmDeletion, files, addNote, getServices } = await launchApp();
    await session.signIn('ana', '123456');
    await addNote({});
    if (state !== 'signed in') await session.signOut();
    const otherUserId = state === 'replaced by another' ? 'ben' : undefined;
    if (otherUserId) await session.signIn(otherUserId, '123456');

    await confirmDeletion('ana');
    expect(await files.listDirectory('accounts/ana')).toEqual([]);
    expect(dependencies.removeTemporaryFiles).toHaveBeenCalledTimes(1);
    expect(getServices().account?.userId).toBe(otherUserId);
    expect(session.erasureNotice.getState().isVisible).toBe(!otherUserId);
  },
);

test('completes a deletion whose reply is lost', async () => {
  const { session, confirmDeletion, files, addNote, getServices } = await launchApp();
  await session.signIn('ana', '123456');
  await addNote({});
  getServices().server.functions.call = () => new Promise(jest.fn());
  await Promise.all([session.deleteAccount(), runPendingWork().then(() => confirmDeletion('ana'))]);
  expect([getServices().account, await files.listDirectory('accounts/ana')]).toEqual([null, []]);
});

test('keeps only the recording in progress of an account that is deleted elsewhere', async () => {
  const { session, auth, confirmDeletion, files, addNote, getNotes, getServices } = await launchApp();
  await session.signIn('ana', '123456');
  await addNote({ id: 'earlier' });
  await addNote({ id: 'live', status: 'recording' });
  await confirmDeletion('ana');
  auth.setState({ account: null });
  for (const id of ['earlier', 'live']) await getServices().files.writeFile(`media/${id}.m4a`, 'audio');
  await getServices().database.runTransaction((transaction) =>
    transaction.update('notes', 'live', { status: 'local' }),
  );
  await runPendingWork();

  expect(getNotes()).toMatchObject([{ id: 'live', ownerId: 'local' }]);
  expect(await getServices().files.listDirectory('media')).toMatchObject([{ name: 'live.m4a' }]);
  expect(await files.listDirectory('accounts/ana')).toEqual([]);
});

test('reports an unreadable database, and opens it on retry', async () => {
  const files = new CrashingFileStore();
  jest.spyOn(files, 'listDirectory').mockRejectedValueOnce(new Error('EIO'));
  const { session } = await launchApp({ files });
  expect(session.store.getState()).toMatchObject({
    status: 'failed',
    error: { code: 'database_unreadable' },
  });
  session.reopenAccount();
  await runPendingWork();
  expect(session.store.getState().status).toBe('ready');
});

test.each(['local', 'ana'])(
  'a note recorded while the database of %s has a newer format joins that account later',
  async (ownerId) => {
    const files = new CrashingFileStore();
    const values = new Map(
      ownerId === 'local' ? [] : [['cuemark.account', JSON.stringify({ userId: ownerId })]],
    );
    const journalPath = `accounts/${ownerId}/database/changes.1.journal`;
    const encodeHeader = (formatVersion: number) =>
      encodeLine(JSON.stringify({ formatVersion, snapshots: {} }));
    await files.writeFile(journalPath, encodeHeader(2));
    const app = await launchApp({ files, values, isAuthRestored: false });
    expect(app.session.store.getState()).toMatchObject({ error: { code: 'database_too_new' } });

    app.session.openFallbackAccount();
    await runPendingWork();
    const note = createSampleRecord('notes', { userId: 'local', orgId: null }, { id: 'visit' });
    await app.getServices().database.runTransaction((transaction) => transaction.create('notes', note));
    await app.getServices().files.writeFile('media/visit.m4a', 'audio');
    await app.session.dispose();
    expect(await files.readText(journalPath)).toBe(encodeHeader(2));

    await files.writeFile(journalPath, encodeHeader(1));
    const { database } = (await launchApp({ files, values, isAuthRestored: false })).getServices();
    expect(database.getTable('notes').getAll()).toMatchObject([{ id: 'visit', ownerId }]);
    expect(await files.readText(`accounts/${ownerId}/media/visit.m4a`)).toBe('audio');
    expect(await files.listDirectory('accounts')).toMatchObject([{ name: ownerId }]);
  },
);
