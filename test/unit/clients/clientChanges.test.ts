import {
  type Client,
  createClientFormSchema,
  createId,
  DAY_MS,
  type FieldSpec,
  getActiveFields,
  getClientFormInput,
  getCustomFields,
  LOCAL_OWNER_ID,
} from '@cuemark/domain';
import {
  addClient,
  addFollowUp,
  createFieldDef,
  createWorkspaceSettings,
  deleteClient,
  type FollowUpDraft,
  moveFieldDef,
  updateClient,
} from '../../../src/clients';
import type { LocalDatabase } from '../../../src/storage';
import type { Workspace } from '../../../src/workspaces';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { buildNote, TEST_CLOCK } from '../../support/noteFixtures';

const LOAN_FIELD: FieldSpec = {
  key: 'loan',
  label: 'Loan approved',
  type: 'select',
  options: ['Yes', 'No'],
  required: true,
};
const ORG_WORKSPACE: Workspace = { ...TEST_WORKSPACE, orgId: 'org', role: 'member' };

let database: LocalDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});

function parseForm(fields: FieldSpec[], input: object, client?: Client) {
  return createClientFormSchema(fields, 'USD').safeParse({
    ...getClientFormInput(fields, client),
    name: 'Maya Chen',
    ...input,
  });
}

async function storeClient(fields: Partial<Client> = {}, workspace = TEST_WORKSPACE) {
  const client = createTestClient(fields, workspace);
  await storePulledRecords(database, 'clients', [client]);
  return client;
}

async function storeNote(clientId: string) {
  const note = buildNote({ scenario: 'visit', clientId });
  await storePulledRecords(database, 'notes', [note]);
  return note;
}

function createDraft(clientId: string, fields: Partial<FollowUpDraft> = {}): FollowUpDraft {
  return {
    id: createId(),
    clientId,
    noteId: null,
    kind: 'call',
    outcome: 'replied',
    summary: '',
    at: TEST_NOW,
    nextAt: null,
    ...fields,
  };
}

describe('the client form', () => {
  test.each(['text', 'number', 'date', 'select', 'multiselect'] as const)(
    'blocks saving without a required %s field',
    (type) => {
      expect(parseForm([{ ...LOAN_FIELD, type }], {}).error?.issues).toMatchObject([
        { path: ['customFields', 'loan'], message: 'Loan approved is required.' },
      ]);
    },
  );

  test.each([
    [{ name: '  ' }, 'name'],
    [{ phone: 'call me' }, 'phone'],
    [{ email: 'maya@example' }, 'email'],
    [{ budgetMin: 'lots', budgetMax: '5' }, 'budgetMin'],
    [{ budgetMin: '400k', budgetMax: '90k' }, 'budgetMax'],
  ])('reports %j at %s', (input, expectedField) => {
    expect(parseForm([], input).error?.issues).toMatchObject([{ path: [expectedField] }]);
  });

  test('keeps hidden values and changes that were synced while it was open', async () => {
    const client = await storeClient({ customFields: { hidden: 'kept', loan: 'No' } });
    await storePulledRecords(database, 'clients', [{ ...client, company: 'Synced Ltd' }]);
    await updateClient(
      database,
      client,
      parseForm([LOAN_FIELD], { customFields: { loan: 'Yes' } }, client).data!,
      '2027-01-07',
    );
    expect(database.getTable('clients').get(client.id)).toMatchObject({
      company: 'Synced Ltd',
      customFields: { hidden: 'kept', loan: 'Yes' },
    });
  });

  test("creates an organisation's client owned by its creator and unassigned", async () => {
    const clientId = await addClient(database, ORG_WORKSPACE, parseForm([], {}).data!, TEST_NOW);
    expect(database.getTable('clients').get(clientId)).toMatchObject({
      workspace: 'org',
      orgId: 'org',
      ownerId: LOCAL_OWNER_ID,
      assigneeId: null,
    });
  });
});

test('deleting a client keeps its notes unlinked and removes its follow-ups', async () => {
  const client = await storeClient();
  const note = await storeNote(client.id);
  await addFollowUp(database, TEST_WORKSPACE, createDraft(client.id), TEST_NOW);
  await deleteClient(database, client.id);
  expect(database.getTable('notes').get(note.id)).toMatchObject({ clientId: null });
  expect([database.getTable('clients').getAll(), database.getTable('followUps').getAll()]).toEqual([[], []]);
});

describe('addFollowUp', () => {
  test('refuses a future follow-up', async () => {
    const { id } = await storeClient();
    await expect(
      addFollowUp(database, TEST_WORKSPACE, createDraft(id, { at: TEST_NOW + DAY_MS }), TEST_NOW),
    ).rejects.toMatchObject({ code: 'follow_up_in_future' });
  });

  test("never stores a private note's id in an organisation", async () => {
    const { id } = await storeClient({}, ORG_WORKSPACE);
    await addFollowUp(
      database,
      ORG_WORKSPACE,
      createDraft(id, { noteId: (await storeNote(id)).id }),
      TEST_NOW,
    );
    expect(database.getTable('followUps').getAll()).toMatchObject([{ orgId: 'org', noteId: null }]);
  });

  test("lets a manager, but no other member, follow up a teammate's client", async () => {
    const client = await storeClient({ ownerId: 'teammate', assigneeId: 'teammate' }, ORG_WORKSPACE);
    const draft = createDraft(client.id, { nextAt: '2027-02-01' });
    await expect(addFollowUp(database, ORG_WORKSPACE, draft, TEST_NOW)).rejects.toMatchObject({
      code: 'permission_denied',
    });
    await addFollowUp(database, { ...ORG_WORKSPACE, role: 'manager' }, draft, TEST_NOW);
    expect(database.getTable('followUps').getAll()).toHaveLength(1);
    expect(database.getTable('clients').get(client.id)).toEqual(client);
  });
});

describe('workspace settings', () => {
  const createSettings = () => createWorkspaceSettings(database, TEST_CLOCK, { applyChange: jest.fn() });
  const getFields = () => getCustomFields(database.getTable('fieldDefs').getAll(), TEST_WORKSPACE, 'client');
  const addField = (label: string) =>
    createSettings().saveFieldDefs(TEST_WORKSPACE, [
      createFieldDef(
        TEST_WORKSPACE,
        'client',
        { label, type: 'text', options: [], required: false },
        getFields(),
        TEST_NOW,
      ),
    ]);

  test("adds a template's starter Skills once", async () => {
    const skills = database.getTable('skills');
    await createSettings().selectTemplate(TEST_WORKSPACE, 'retail');
    expect(skills.getAll()).toHaveLength(4);
    await database.runTransaction((transaction) =>
      skills.getAll().forEach(({ id }) => transaction.remove('skills', id)),
    );
    await createSettings().selectTemplate(TEST_WORKSPACE, 'retail');
    expect(skills.getAll()).toEqual([]);
  });

  test('reorders custom fields, and hides them under another template', async () => {
    for (const label of ['A', 'B', 'C']) await addField(label);
    await createSettings().saveFieldDefs(TEST_WORKSPACE, moveFieldDef(getFields(), 2, 1));
    expect(getFields().map(({ label }) => label)).toEqual(['A', 'C', 'B']);
    expect(
      getActiveFields(getFields(), { orgId: null, templateId: 'retail' }, 'client').map(({ label }) => label),
    ).not.toContain('A');
  });

  test('gives a field that is added again its former key, unless a renamed field holds it', async () => {
    await addField('Pets');
    const [{ id, key }] = getFields();
    await createSettings().removeFieldDef(TEST_WORKSPACE, id);
    await addField('pets');
    await createSettings().saveFieldDefs(TEST_WORKSPACE, [{ ...getFields()[0], label: 'Animals' }]);
    await addField('Pets');
    expect(getFields().map((field) => field.key === key)).toEqual([true, false]);
  });
});
