import {
  type CollectionName,
  COLLECTION_NAMES,
  createWorkspaceRecord,
  getClientFilter,
  getRecordPath,
  getWriter,
  type Writer,
} from '@cuemark/domain';
import type { QueryFilter, RemoteStore } from '../../src/types';
import {
  commitWrites,
  createRulesEnvironment,
  isAllowed,
  type RulesCaller,
  type RulesEnvironment,
} from '../support/rulesEnvironment';
import { createSampleRecord, type SampleCollection } from '../support/sampleRecords';

const MEMBERSHIPS = {
  owner: { role: 'member', unitId: 'north' },
  colleague: { role: 'member', unitId: 'north' },
  manager: { role: 'manager', unitId: 'north' },
  otherManager: { role: 'manager', unitId: 'south' },
  admin: { role: 'admin', unitId: 'south' },
} as const;
const MEMBERS = Object.keys(MEMBERSHIPS);
const CALLERS = [...MEMBERS, 'removedMember', 'foreignAdmin', 'anonymous'];
const OWNER = ['owner'];
const CLIENT_READERS = ['owner', 'manager', 'admin'];
const USER = 'users/owner';
const ORG = 'organizations/acme';
const ASSIGNMENT = { assigneeId: 'owner', unitPath: ['root', 'north'] };

/** The callers that each operation allows. An omitted operation, and always `delete`, allows nobody. */
interface Row {
  path: string;
  fields?: object;
  filters?: QueryFilter[];
  get?: string[];
  list?: string[];
  create?: string[];
  update?: string[];
}

const getSample = (name: SampleCollection, orgId: string | null, overrides = {}) =>
  createSampleRecord(name, { userId: 'owner', orgId }, overrides);
const filterBy = (field: string, value: unknown): QueryFilter[] => [{ field, operator: '==', value }];
const createReadPermissions = (callers: string[]) => ({ get: callers, list: callers });
const getPrivateNames = (writer: Writer) =>
  COLLECTION_NAMES.filter((name) => getWriter(name, null) === writer && name !== 'profiles');
const ON_DEMAND_NAMES = ['transcripts', 'aiOutputs', 'extendedAiOutputs', 'attachmentTexts', 'syncState'];
const OWNER_WRITES = { create: OWNER, update: OWNER };

const ROWS: Row[] = [
  { path: USER, fields: getSample('profiles', null), get: OWNER, update: OWNER },
  ...getPrivateNames('owner').map((name: SampleCollection) => ({
    path: `${USER}/${name}/item`,
    fields: getSample(name, null),
    ...createReadPermissions(OWNER),
    ...OWNER_WRITES,
  })),
  ...[...getPrivateNames('server'), ...ON_DEMAND_NAMES, 'accessChanges'].map((name) => ({
    path: `${USER}/${name}/item`,
    ...createReadPermissions(OWNER),
  })),
  { path: 'deletedAccounts/deleted', get: CALLERS },
  { path: ORG, get: MEMBERS },
  ...['units', 'memberships', 'usage', 'entitlements', 'creditLedger', ...ON_DEMAND_NAMES].map((name) => ({
    path: `${ORG}/${name}/item`,
    ...createReadPermissions(MEMBERS),
  })),
  {
    path: `${ORG}/fieldDefs/item`,
    fields: getSample('fieldDefs', 'acme'),
    ...createReadPermissions(MEMBERS),
  },
  {
    path: `${ORG}/noteComments/item`,
    fields: getSample('noteComments', 'acme'),
    ...createReadPermissions(MEMBERS),
  },
  {
    path: `${ORG}/memberSummaries/owner`,
    fields: { unitPath: ASSIGNMENT.unitPath },
    filters: [{ field: 'unitPath', operator: 'array-contains', value: 'north' }],
    ...createReadPermissions(['manager', 'admin']),
  },
  {
    path: `${ORG}/memberSummaries/unfiltered`,
    fields: { unitPath: ['root'] },
    ...createReadPermissions(['admin']),
  },
  { path: `${ORG}/settings/invitation`, get: ['manager', 'otherManager', 'admin'] },
  {
    path: `${ORG}/notes/note`,
    fields: getSample('notes', 'acme'),
    ...createReadPermissions(MEMBERS),
    update: OWNER,
  },
  ...(['attachments', 'todos', 'corrections', 'outputEdits', 'products'] as const).map((name) => ({
    path: `${ORG}/${name}/item`,
    fields: getSample(name, 'acme'),
    ...createReadPermissions(MEMBERS),
    ...OWNER_WRITES,
  })),
  {
    path: `${ORG}/clients/client`,
    fields: getSample('clients', 'acme', ASSIGNMENT),
    get: CLIENT_READERS,
    list: ['admin'],
    update: OWNER,
  },
  {
    path: `${ORG}/clients/pooled`,
    fields: getSample('clients', 'acme', { ownerId: null, inPool: true }),
    filters: filterBy('inPool', true),
    ...createReadPermissions(MEMBERS),
  },
  ...['followUps', 'clientComments', 'assignments'].flatMap((name) => [
    {
      path: `${ORG}/${name}/item`,
      fields: getSample(name === 'assignments' ? 'followUps' : name, 'acme'),
      filters: filterBy('clientId', 'client'),
      ...createReadPermissions(CLIENT_READERS),
    },
    { path: `${ORG}/${name}/unfiltered`, fields: { clientId: 'pooled' }, get: MEMBERS, list: ['admin'] },
  ]),
  ...[
    'signInCodes',
    'rateLimits',
    'cleanupTasks',
    'uploadGrants',
    'storageReservations',
    'purchaseBindings',
    'revokedTransactions',
    `${USER}/billing`,
    `${ORG}/billing`,
    `${USER}/aiReports`,
    ...[USER, ORG].flatMap((scopePath) => [`${scopePath}/modelCheckpoints`, `${scopePath}/assistantIndex`]),
    'processingAttempts',
    'processingAttempts/item/checkpoints',
    `${USER}/liveSessions`,
    `${USER}/liveSessions/item/liveChunks`,
    `${USER}/liveSessions/item/checkpoints`,
    'accountDeletions',
    `${USER}/unknown`,
    'inviteCodes',
    `${ORG}/deletedClients`,
    `${ORG}/deletedClients/item/archivedRecords`,
    `${ORG}/unknown`,
  ].map((name) => ({ path: `${name}/item` })),
];

let environment: RulesEnvironment;
let callers: Record<string, RulesCaller>;

const getFields = ({ path, fields }: Row) => ({
  ...createWorkspaceRecord('', { userId: 'owner', orgId: path.startsWith(ORG) ? 'acme' : null }, 1000),
  ...fields,
  id: path === USER ? 'profile' : path.split('/').at(-1),
  lastWrites: [],
});
const setDocument = (store: RemoteStore, row: Row) =>
  commitWrites(store, [{ path: row.path, kind: 'set', fields: getFields(row) }]);

async function findAllowedCallers(sendRequest: (caller: RulesCaller, name: string) => Promise<unknown>) {
  const results = await Promise.all(CALLERS.map((name) => isAllowed(sendRequest(callers[name], name))));
  return CALLERS.filter((_, index) => results[index]);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  callers = Object.fromEntries(
    CALLERS.map((name) => [name, environment.connect(name === 'anonymous' ? null : name)]),
  );
  await environment.seedDocuments({
    ...Object.fromEntries(ROWS.map((row) => [row.path, getFields(row)])),
    ...Object.fromEntries(MEMBERS.map((name) => [`${ORG}/memberships/${name}`, MEMBERSHIPS[name]])),
    [`${ORG}/memberships/removedMember`]: { isTombstone: true },
    'organizations/other/memberships/foreignAdmin': MEMBERSHIPS.admin,
  });
});
afterAll(() => environment.dispose());

test.each(ROWS)('$path', async (row) => {
  const { path, filters, get = [], list = [], create = [], update = [] } = row;
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  expect({
    get: await findAllowedCallers((caller) => caller.getDocument(path)),
    list: await findAllowedCallers((caller) => caller.queryDocuments({ collectionPath, filters })),
    create: await findAllowedCallers((caller, name) =>
      setDocument(caller, { ...row, path: `${path}-${name}` }),
    ),
    update: await findAllowedCallers((caller) =>
      commitWrites(caller, [{ path, kind: 'update', fields: { updatedAt: 2000 } }]),
    ),
    delete: await findAllowedCallers((caller) => caller.deleteDocument(path)),
  }).toEqual({ get, list, create, update, delete: [] });
});

test('has a row for every replicated collection', () => {
  const hasRow = (scopePath: string, name: CollectionName) =>
    ROWS.some(({ path }) => path.startsWith(`${scopePath}/${name}/`));
  const missingNames = COLLECTION_NAMES.filter(
    (name) =>
      (getWriter(name, null) && !hasRow(USER, name)) || (getWriter(name, 'acme') && !hasRow(ORG, name)),
  );
  // These two are the documents USER and ORG themselves.
  expect(missingNames).toEqual(['profiles', 'organizations']);
});

test('leaves paid features and roles to the server', () => {
  expect(getPrivateNames('server')).toEqual(
    expect.arrayContaining(['entitlements', 'creditLedger', 'usage', 'jobs', 'organizationLinks']),
  );
});

test.each(['profiles', 'notes'] as const)("denies a deleted user's write of %s", async (name) => {
  const canWrite = (userId: string) => {
    const scope = { userId, orgId: null };
    const fields = { ...createSampleRecord(name, scope), lastWrites: [] };
    const path = getRecordPath(scope, name, fields.id);
    return isAllowed(commitWrites(environment.connect(userId), [{ path, kind: 'set', fields }]));
  };
  expect([await canWrite('active'), await canWrite('deleted')]).toEqual([true, false]);
});

test('allows each role the client query that its devices replicate with', async () => {
  const findReaders = (userId: string) =>
    findAllowedCallers((caller) =>
      caller.queryDocuments({
        collectionPath: `${ORG}/clients`,
        filters: [getClientFilter({ userId, ...MEMBERSHIPS[userId] })],
      }),
    );
  expect(await findReaders('owner')).toEqual(['owner', 'admin']);
  expect(await findReaders('manager')).toEqual(['manager', 'admin']);
  expect(await findReaders('admin')).toEqual(['admin']);
});

test.each(['notes', 'clients', 'transcripts'])(
  'denies a query across all workspaces for %s',
  async (name) => {
    expect(await findAllowedCallers((caller) => caller.queryCollectionGroup(name))).toEqual([]);
  },
);

test.each([
  ['todos', OWNER],
  ['corrections', OWNER],
  ['outputEdits', OWNER],
  ['attachments', OWNER],
  ['products', MEMBERS],
] as const)('limits who can add organisation %s under their own ownerId', async (name, expectedCallers) => {
  const createRecord = (caller: RemoteStore, ownerId: string) =>
    setDocument(caller, {
      path: `${ORG}/${name}/own-${ownerId}`,
      fields: getSample(name, 'acme', { ownerId }),
    });
  expect(await findAllowedCallers(createRecord)).toEqual(expectedCallers);
});

test("denies a record under the caller's ownerId in another user's workspace or over another user's record", async () => {
  for (const [path, orgId] of [
    [`${USER}/products/foreign`, null],
    [`${ORG}/products/item`, 'acme'],
  ]) {
    expect(
      await findAllowedCallers((caller, ownerId) =>
        setDocument(caller, { path, fields: getSample('products', orgId, { ownerId }) }),
      ),
    ).toEqual(OWNER);
  }
});

test.each([
  ['notes', null, {}, OWNER],
  ['notes', 'acme', {}, OWNER],
  ['notes', null, { movedTo: 'acme' }, []],
  ['clients', 'acme', ASSIGNMENT, []],
] as const)(
  'limits who can restore removed %s in orgId %s with %j',
  async (name, orgId, fields, expectedCallers) => {
    const path = `${orgId ? ORG : USER}/${name}/removed`;
    await environment.seedDocuments({ [path]: { isTombstone: true, ownerId: 'owner', ...fields } });
    expect(
      await findAllowedCallers((caller, ownerId) =>
        setDocument(caller, { path, fields: getSample(name, orgId, { ownerId }) }),
      ),
    ).toEqual(expectedCallers);
  },
);
