import { COLLECTION_NAMES, type CollectionName } from './collections';
import { getCollectionDefinition, getWriter } from './definitions';

/** A collection whose documents refer to their parent by `field`. */
export interface ChildCollection<Name extends string = CollectionName> {
  collection: Name;
  field: string;
}

type Parents = Partial<Record<string, CollectionName | null>>;

/** The parents of the server-written collections that devices do not replicate. */
const PARENTS_BY_UNREPLICATED_NAME: Record<string, Parents> = {
  transcripts: { noteId: 'notes' },
  aiOutputs: { noteId: 'notes' },
  extendedAiOutputs: { noteId: 'notes' },
  modelCheckpoints: { noteId: 'notes' },
  attachmentTexts: { noteId: 'notes', productId: 'products' },
  assistantIndex: { noteId: 'notes', productId: 'products' },
  assignments: { clientId: 'clients' },
};

function findReferences<Name extends string>(collection: Name, parents: Parents, parent: CollectionName) {
  return Object.keys(parents)
    .filter((field) => parents[field] === parent)
    .map((field) => ({ collection, field }));
}

/** The replicated collections that declare `parent` in their `parents`. */
export function getChildCollections(parent: CollectionName): ChildCollection[] {
  return COLLECTION_NAMES.flatMap((name) =>
    findReferences(name, getCollectionDefinition(name).parents ?? {}, parent),
  );
}

/** Every collection, replicated or not, whose documents move and are removed with a record of `parent`. */
export function getDependentCollections(parent: CollectionName): ChildCollection<string>[] {
  return [
    ...getChildCollections(parent),
    ...Object.entries(PARENTS_BY_UNREPLICATED_NAME).flatMap(([name, parents]) =>
      findReferences(name, parents, parent),
    ),
  ];
}

/** The owner-written collections of a workspace in which `field` is a mere link. */
export function getLinkingCollections(field: string, orgId: string | null): ChildCollection[] {
  return COLLECTION_NAMES.filter(
    (name) => getWriter(name, orgId) === 'owner' && getCollectionDefinition(name).parents?.[field] === null,
  ).map((collection) => ({ collection, field }));
}

/** In an organisation, these have the readers of their client, and are queried by `clientId`. */
export const CLIENT_CHILD_COLLECTIONS = getChildCollections('clients')
  .map(({ collection }) => collection)
  .filter((name) => getCollectionDefinition(name).writers.org);

/** The collections that a device replicates for a whole workspace. */
export function getWorkspaceCollections(orgId: string | null): CollectionName[] {
  return COLLECTION_NAMES.filter(
    (name) => getWriter(name, orgId) && (orgId === null || !CLIENT_CHILD_COLLECTIONS.includes(name)),
  );
}
