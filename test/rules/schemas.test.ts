import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  getCollectionDefinition,
  getRecordPath,
  getWriter,
  isEditableField,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import { z } from 'zod';
import type { RemoteWrite } from '../../src/types';
import {
  commitWrites,
  createRulesEnvironment,
  isAllowed,
  type RulesCaller,
  type RulesEnvironment,
} from '../support/rulesEnvironment';
import { createSampleRecord, type SampleCollection } from '../support/sampleRecords';

const scope = { userId: 'owner', orgId: null };
const OWNER_WRITTEN_NAMES = COLLECTION_NAMES.filter(
  (name) => getWriter(name, null) === 'owner',
) as SampleCollection[];
const PATTERN_CANDIDATES = [
  'a/b',
  'm4a',
  'EUR',
  '12.50',
  '2027-01-31',
  '2027-02-31',
  '10:30',
  'a'.repeat(129),
];

let environment: RulesEnvironment;
let owner: RulesCaller;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = environment.connect('owner');
  await environment.seedDocuments({
    'organizations/acme/memberships/owner': { role: 'admin' },
    'organizations/acme/notes/note': { ownerId: 'owner' },
    'organizations/acme/clients/client': { ownerId: 'owner' },
    'organizations/acme/products/product': { ownerId: 'owner' },
  });
});
afterAll(() => environment.dispose());

/** A valid value in which every optional part is present. */
function createFullValue(schema): unknown {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return createFullValue(options[0]);
  if (schema.pattern)
    return PATTERN_CANDIDATES.find((candidate) => new RegExp(schema.pattern).test(candidate));
  if (schema.items) return [createFullValue(schema.items)];
  if (schema.type === 'object') {
    const entries = Object.entries(schema.properties ?? {});
    return Object.fromEntries(entries.map(([key, property]) => [key, createFullValue(property)]));
  }
  const defaultByType = { string: 'x'.repeat(schema.minLength ?? 1), boolean: true };
  return (
    schema.enum?.at(-1) ??
    schema.const ??
    defaultByType[[schema.type].flat()[0]] ??
    Math.max(1, schema.minimum ?? 1)
  );
}

/** Values on both sides of each limit. Rules cannot iterate, so the items of lists and maps stay valid. */
function createBoundaryValues(schema): unknown[] {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.flatMap(createBoundaryValues);
  if (schema.enum) return [...schema.enum, 'unlisted'];
  if (schema.pattern) return PATTERN_CANDIDATES;
  if (schema.maxLength) return [0, 1].map((excess) => '語'.repeat(schema.maxLength + excess));
  if (schema.type === 'integer')
    return [
      -1,
      0,
      ...(schema.maximum < Number.MAX_SAFE_INTEGER ? [schema.maximum, schema.maximum + 1] : [7]),
    ];
  if (schema.type === 'array') {
    const { items, maxItems = 0 } = schema;
    const item = items.maxLength ? 'x'.repeat(items.maxLength) : createFullValue(items);
    return [0, 1].map((excess) => Array(maxItems + excess).fill(item));
  }
  if (schema.additionalProperties) return [{ key: createFullValue(schema.additionalProperties) }, 'text'];
  if (!schema.properties) return [{}, 'text', true];
  const fullObject = createFullValue(schema) as object;
  return Object.entries(schema.properties).flatMap(([key, property]) =>
    createBoundaryValues(property).map((value) => ({ ...fullObject, [key]: value })),
  );
}

describe.each(OWNER_WRITTEN_NAMES)('%s', (name) => {
  const schema = COLLECTION_SCHEMAS[name];
  const record = createSampleRecord(name, scope);
  const path = getRecordPath(scope, name, record.id);
  const { properties, required: requiredFields } = z.toJSONSchema(schema, { io: 'input' });
  const changes = Object.entries(properties).flatMap(([field, property]) =>
    [null, '', 1.5, ...createBoundaryValues(property)]
      .filter((value) => !dequal(value, record[field]))
      .map((value) => ({ field, value })),
  );
  const canWrite = (kind: RemoteWrite['kind'], fields: object) =>
    isAllowed(commitWrites(owner, [{ path, kind, fields: { lastWrites: [], ...fields } }]));

  test('a creation needs the required fields and no unknown one, with unforged server and identity fields', async () => {
    const fixedFields = [
      'id',
      'ownerId',
      'authorId',
      'workspace',
      'orgId',
      ...Object.keys(getCollectionDefinition(name).serverFields ?? {}),
    ];
    const invalidRecords = [
      { ...record, unknownField: 1 },
      { ...record, lastWrites: Array(17).fill('write') },
      ...requiredFields.map((missingField) =>
        Object.fromEntries(Object.entries(record).filter(([field]) => field !== missingField)),
      ),
      ...changes
        .filter(({ field }) => fixedFields.includes(field))
        .map(({ field, value }) => ({ ...record, [field]: value }))
        .filter((forged) => schema.safeParse(forged).success),
    ];
    const acceptedRecords = [];
    for (const invalidRecord of invalidRecords)
      if (await canWrite('set', invalidRecord)) acceptedRecords.push(invalidRecord);
    expect(acceptedRecords).toEqual([]);
    const requiredEntries = requiredFields.map((field) => [field, record[field]]);
    expect(await canWrite('set', Object.fromEntries(requiredEntries))).toBe(true);
  });

  test('a record with a value in every field stays within the limit of 1,000 expressions', async () => {
    const editableEntries = Object.entries(properties)
      .filter(([field]) => isEditableField(name, field))
      .map(([field, property]) => [field, createFullValue(property)]);
    const { writers, orgCallable } = getCollectionDefinition(name);
    for (const orgId of writers.org === 'owner' && !orgCallable?.handlesUpdates ? [null, 'acme'] : [null]) {
      const fields = createSampleRecord(name, { ...scope, orgId }, Object.fromEntries(editableEntries));
      const fullPath = getRecordPath({ ...scope, orgId }, name, fields.id);
      const tombstone = { isTombstone: true, ownerId: 'owner' };
      await environment.seedDocuments({ [fullPath]: orgId && orgCallable ? fields : tombstone });
      await commitWrites(owner, [{ path: fullPath, kind: 'set', fields: { ...fields, lastWrites: [] } }]);
      expect((await owner.getDocument(fullPath)).data).toMatchObject(fields);
    }
  });

  test('an update is allowed exactly when the field is editable and the schema accepts the value', async () => {
    await environment.seedDocuments({ [path]: record });
    for (const { field, value } of [...changes, { field: 'unknownField', value: 1 }]) {
      const isExpected =
        field in record &&
        isEditableField(name, field) &&
        schema.safeParse({ ...record, [field]: value }).success;
      const change = `${field} = ${JSON.stringify(value).slice(0, 80)}`;
      expect([change, await canWrite('update', { ...record, [field]: value })]).toEqual([change, isExpected]);
    }
  });
});
