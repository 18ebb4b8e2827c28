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
import { createSampleRecord, SAMPLE_AUDIO, type SampleCollection } from '../support/sampleRecords';

const scope = { userId: 'owner', orgId: null };
const OWNER_WRITTEN_NAMES = COLLECTION_NAMES.filter(
  (name) => getWriter(name, null) === 'owner',
) as SampleCollection[];
const PATTERN_CANDIDATES = ['a/b', 'm4a', 'EUR', '12.50', '2027-01-31', '2027-13-01', 'a'.repeat(129)];

let environment: RulesEnvironment;
let owner: RulesCaller;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = environment.connect('owner');
});
afterAll(() => environment.dispose());

/** Values on both sides of each limit. Rules cannot iterate, so the items of lists and maps stay valid. */
function createBoundaryValues(schema, sampleValue): unknown[] {
  if (schema.anyOf) return schema.anyOf.flatMap((option) => createBoundaryValues(option, sampleValue));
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
    const item =
      items.type === 'string'
        ? 'x'.repeat(items.maxLength ?? 1)
        : { id: 'm', kind: 'text', atMs: 0, text: '' };
    return [0, 1].map((excess) => Array(maxItems + excess).fill(item));
  }
  if (!schema.properties) return [{ key: 'value' }, 'text', true];
  const sampleObject = sampleValue ?? SAMPLE_AUDIO;
  return Object.entries(schema.properties).flatMap(([key, property]) =>
    createBoundaryValues(property, sampleObject[key]).map((value) => ({ ...sampleObject, [key]: value })),
  );
}

describe.each(OWNER_WRITTEN_NAMES)('%s', (name) => {
  const schema = COLLECTION_SCHEMAS[name];
  const record = createSampleRecord(name, scope);
  const path = getRecordPath(scope, name, record.id);
  const changes = Object.entries(z.toJSONSchema(schema).properties).flatMap(([field, property]) =>
    [null, '', 1.5, ...createBoundaryValues(property, record[field])]
      .filter((value) => !dequal(value, record[field]))
      .map((value) => ({ field, value })),
  );
  const canWrite = (kind: RemoteWrite['kind'], fields: object) =>
    isAllowed(commitWrites(owner, [{ path, kind, fields: { lastWrites: [], ...fields } }]));

  test('a creation needs exactly the fields of the schema, with unforged server and identity fields', async () => {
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
      ...Object.keys(record).map((missingField) =>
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
    expect(await canWrite('set', record)).toBe(true);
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
