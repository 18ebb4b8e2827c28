import { readFileSync, writeFileSync } from 'node:fs';
import { COLLECTION_NAMES, isScopeDocument } from '@cuemark/domain';
import { generateRules } from './generateRules';

/** Adds the index that the purge needs to find each collection's tombstones. */
function addTombstoneIndexes(indexes: string): string {
  const { fieldOverrides } = JSON.parse(indexes) as {
    fieldOverrides: { collectionGroup: string; fieldPath: string }[];
  };
  const indexedNames = fieldOverrides
    .filter(({ fieldPath }) => fieldPath === 'removedAt')
    .map(({ collectionGroup }) => collectionGroup);
  const entries = COLLECTION_NAMES.filter(
    (name) => !isScopeDocument(name) && !indexedNames.includes(name),
  ).map(
    (name) => `
    {
      "collectionGroup": "${name}",
      "fieldPath": "removedAt",
      "indexes": [{ "order": "ASCENDING", "queryScope": "COLLECTION_GROUP" }]
    },`,
  );
  return indexes.replace('"fieldOverrides": [', `$&${entries.join('')}`);
}

function updateFile(path: string, transformText: (text: string) => string): void {
  writeFileSync(path, transformText(readFileSync(path, 'utf8')));
}

updateFile('firestore.rules', generateRules);
updateFile('firestore.indexes.json', addTombstoneIndexes);
