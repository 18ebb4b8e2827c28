import {
  CLIENT_CHILD_COLLECTIONS,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  getCollectionDefinition,
  getWorkspaceCollections,
  isEditableField,
  isScopeDocument,
  workspaceRecordSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { createFieldCheck, formatLiteral, formatPatternFunctions } from './valueChecks';

const GENERATED_SECTION = /(?<=\/\/ BEGIN GENERATED.*\n)[^]*(?=^ *\/\/ END GENERATED)/m;
/** Up to 100 characters that end at a list separator or before an operator. */
const WRAPPED_SEGMENT = /.{1,100}$|.{1,100}(?:,(?= ')|(?= && | \|\| ))|.+/g;

const getValidatorName = (name: string) =>
  `isValid${name.replace(/^./, (initial) => initial.toUpperCase())}Record`;

function formatFunction(signature: string, expression: string): string {
  const lines = `  return ${expression};`
    .split('\n')
    .map((line) => line.match(WRAPPED_SEGMENT)?.join('\n      '));
  return `function ${signature} {\n${lines.join('\n')}\n}`;
}

/** `isOwnRecord` checks the fields of `workspaceRecordSchema`. */
function formatValidator(name: CollectionName): string {
  const schema = z.toJSONSchema(COLLECTION_SCHEMAS[name], { io: 'input' });
  const { serverFields = {} } = getCollectionDefinition(name);
  const fields = Object.keys(schema.properties ?? {}).filter(
    (field) => !(field in workspaceRecordSchema.shape),
  );
  const formatFields = (isEditable: boolean) =>
    formatLiteral(fields.filter((field) => isEditableField(name, field) === isEditable));
  const initialChecks = Object.entries(serverFields).map(([field, value]) =>
    createFieldCheck('data', schema, field, `data.${field} == ${formatLiteral(value)}`),
  );
  const checks = [
    `changesOnly(data,\n      ${formatFields(true)},\n      ${formatFields(false)})`,
    ...(initialChecks.length > 0 ? [`(!isCreation() || (${initialChecks.join('\n      && ')}))`] : []),
    ...fields
      .filter((field) => !(field in serverFields))
      .map((field) =>
        field === 'authorId' ? 'data.authorId == request.auth.uid' : createFieldCheck('data', schema, field),
      ),
  ];
  return formatFunction(`${getValidatorName(name)}(data)`, checks.join('\n    && '));
}

function formatMembershipTest(functionName: string, names: readonly CollectionName[]): string {
  const subcollectionNames = names.filter((name) => !isScopeDocument(name));
  return formatFunction(`${functionName}(collection)`, `collection in ${formatLiteral(subcollectionNames)}`);
}

function isWrittenDirectly({ writers, orgCallable }: ReturnType<typeof getCollectionDefinition>): boolean {
  return writers.private === 'owner' || (writers.org === 'owner' && !orgCallable);
}

/** Returns `rules` with its generated section derived anew from the schemas and definitions in domain/. */
export function generateRules(rules: string): string {
  const getWriters = (name: CollectionName) => getCollectionDefinition(name).writers;
  const privateChecks = COLLECTION_NAMES.filter(
    (name) => getWriters(name).private === 'owner' && !isScopeDocument(name),
  ).map((name) => `(collection == '${name}' && ${getValidatorName(name)}(data))`);
  const functions = [
    ...formatPatternFunctions(),
    ...COLLECTION_NAMES.filter((name) => isWrittenDirectly(getCollectionDefinition(name))).map(
      formatValidator,
    ),
    formatFunction('isValidPrivateRecord(collection, data)', privateChecks.join('\n    || ')),
    formatMembershipTest('isReplicatedForUser', getWorkspaceCollections(null)),
    formatMembershipTest(
      'isReplicatedForMembers',
      getWorkspaceCollections('orgId').filter((name) => name !== 'clients'),
    ),
    formatMembershipTest('isReplicatedByClient', CLIENT_CHILD_COLLECTIONS),
  ];
  return rules.replace(GENERATED_SECTION, () => `${functions.join('\n').replace(/^/gm, '    ')}\n`);
}
