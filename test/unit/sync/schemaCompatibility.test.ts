import { readFileSync } from 'node:fs';
import * as domain from '@cuemark/domain';
import { z } from 'zod';
import { generateRules } from '../../../scripts/firestore/generateRules';
import { findSchemaRejections, getFieldsByPath } from '../../support/jsonSchemas';
import { DOCUMENT_SCHEMAS, loadReleaseSchemas, RELEASES } from '../../support/releases';
import { createSampleRecord, type SampleCollection } from '../../support/sampleRecords';

/**
 * Values that make a release skip a replicated record, as the failing test prints them. List one only when it
 * occurs in a new sort of record that the release can do without; a record that it holds would stop syncing.
 */
const SKIPPED_BY_RELEASES: string[] = [];

const { COLLECTION_NAMES, COLLECTION_SCHEMAS, getCollectionDefinition } = domain;
const toJsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });
const isOwnerWritten = (name: string) =>
  domain.isCollectionName(name) && Object.values(getCollectionDefinition(name).writers).includes('owner');
const listReleasedSchemas = (kind: 'documents' | 'callables') =>
  RELEASES.flatMap((release) =>
    Object.entries(loadReleaseSchemas(release)[kind]).map((entry) => [release, ...entry] as const),
  );

describe.each(listReleasedSchemas('documents'))('release %s: %s', (_release, name, releasedSchema) => {
  const schema = DOCUMENT_SCHEMAS[name];

  test('accepts every document of the release: a new field has a default', () => {
    expect(findSchemaRejections(releasedSchema, toJsonSchema(schema, 'input'), name)).toEqual([]);
  });

  test('allows only documents that the release accepts: a new enum value goes in a new field', () => {
    const rejections = findSchemaRejections(toJsonSchema(schema, 'output'), releasedSchema, name)
      // `getOutputCollection` stores a new kind of output apart.
      .filter((rejection) => !rejection.startsWith('aiOutputs = '))
      .filter((rejection) => !(domain.isCollectionName(name) && SKIPPED_BY_RELEASES.includes(rejection)));
    expect(rejections).toEqual([]);
  });

  test('has no new nested field that the release would erase, or whose default a device would not apply', () => {
    const releasedFields = getFieldsByPath(releasedSchema, name);
    const invalidPaths = [...getFieldsByPath(toJsonSchema(schema, 'input'), name)]
      .filter(([path]) => path.split('.').length > 2 && !releasedFields.has(path))
      .filter(([path]) => releasedFields.has(path.slice(0, path.lastIndexOf('.'))))
      .filter(([, field]) => isOwnerWritten(name) || ('default' in field && name !== 'aiOutputs'))
      .map(([path]) => path);
    expect(invalidPaths).toEqual([]);
  });
});

test.each(listReleasedSchemas('callables'))('release %s can call %s', (_release, name, released) => {
  const { input, output } = Object.values(domain).find((value) => value?.name === name && 'input' in value);
  expect([
    ...findSchemaRejections(released.input, toJsonSchema(input, 'input'), 'input'),
    ...findSchemaRejections(toJsonSchema(output, 'output'), released.output, 'output'),
  ]).toEqual([]);
});

test.each(COLLECTION_NAMES)('%s precedes its children, which are pushed after it', (name) => {
  const earlierNames = COLLECTION_NAMES.slice(0, COLLECTION_NAMES.indexOf(name));
  expect(
    domain.getChildCollections(name).filter(({ collection }) => earlierNames.includes(collection)),
  ).toEqual([]);
});

test.each(COLLECTION_NAMES.filter(isOwnerWritten))(
  'sampleRecords.ts has a valid sample of %s',
  (name: SampleCollection) => {
    const record = createSampleRecord(name, { userId: 'ana', orgId: null });
    expect(COLLECTION_SCHEMAS[name].parse(record)).toEqual(record);
  },
);

test('firestore.rules is what `npm run generate:firestore` writes', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  expect(rules).toBe(generateRules(rules));
});
