import {
  type Client,
  createTerm,
  findMatches,
  foldText,
  getPrivateScope,
  getScopePath,
  MAX_TERM_LENGTH,
  MAX_VOCABULARY_SIZE,
  membershipSchema,
  type Note,
  type Product,
  productSchema,
  type Scope,
  splitWords,
  type Term,
  termSchema,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { findNames } from '../../engines/transcription/vocabulary/findNames';
import { getOrganizationIds } from '../common/findRecord';
import { getScopeCollection, parseRecord, parseRecords } from '../common/records';
import { getNoteCollection } from './noteRecords';
import { readLinkedClient, readSlides } from './readBackground';

const MAX_SCANNED_PRODUCT_COUNT = 100;
const MAX_MATCHED_PRODUCT_COUNT = 20;
const MAX_TEAMMATE_COUNT = 30;
const MAX_SLIDE_NAME_COUNT = 100;
/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** The rules check a list's length but not its items, so an invalid term is skipped. */
const settingsSchema = z.object({
  name: z.string().catch(''),
  displayName: z.string().catch(''),
  vocabulary: z
    .array(termSchema.nullable().catch(null))
    .catch([])
    .transform((terms) => terms.filter((term) => term !== null)),
});

async function readSettings(firestore: Firestore, scope: Scope) {
  return settingsSchema.parse((await firestore.doc(getScopePath(scope)).get()).data() ?? {});
}

/** A note is usually transcribed before it is shared, so a private `scope` gets the lists of its user's organisations. */
async function readOrganizationSettings(firestore: Firestore, { userId, orgId }: Scope) {
  const orgIds = orgId === null ? await getOrganizationIds(firestore, userId) : [orgId];
  return Promise.all(orgIds.map((id) => readSettings(firestore, { userId, orgId: id })));
}

/** The products that the note links, then those that match `client`. */
async function readProducts(
  firestore: Firestore,
  scope: Scope,
  { productIds }: Note,
  client: Client | null,
): Promise<Product[]> {
  const collection = getScopeCollection(firestore, scope, 'products');
  const queryProducts = async (field: keyof Product, values: string[]) =>
    values.length === 0
      ? []
      : parseRecords(
          productSchema,
          await collection
            .where(field, 'in', values.slice(0, MAX_FILTER_VALUE_COUNT))
            .limit(MAX_SCANNED_PRODUCT_COUNT)
            .get(),
        );
  const [linkedProducts, ...candidates] = await Promise.all([
    queryProducts('id', productIds),
    queryProducts('area', client?.preferredAreas ?? []),
    queryProducts('availability', client ? ['available'] : []),
  ]);
  const candidateById = new Map(candidates.flat().map((product) => [product.id, product]));
  const matches = client ? findMatches([client], [...candidateById.values()]) : [];
  return [...linkedProducts, ...matches.slice(0, MAX_MATCHED_PRODUCT_COUNT).map(({ product }) => product)];
}

/** The members of the owner's unit, the owner included. */
async function readTeammateNames(firestore: Firestore, scope: Scope): Promise<string[]> {
  if (scope.orgId === null) return [];
  const collection = getScopeCollection(firestore, scope, 'memberships');
  const owner = parseRecord(membershipSchema, await collection.doc(scope.userId).get());
  if (!owner) return [];
  const members = await collection.where('unitId', '==', owner.unitId).limit(MAX_TEAMMATE_COUNT).get();
  return [owner, ...parseRecords(membershipSchema, members)].map(({ displayName }) => displayName);
}

/** Teammates read an organisation's transcript, so recognition must not favour a private client's name there. */
async function omitPrivateClients(firestore: Firestore, note: Note, terms: Term[]): Promise<Term[]> {
  if (note.orgId === null || terms.length === 0) return terms;
  const { docs } = await getNoteCollection(firestore, { ...note, orgId: null }, 'clients')
    .select('name', 'company')
    .get();
  const privateWords = new Set(docs.flatMap((client) => splitWords(Object.values(client.data()).join(' '))));
  return terms.filter(({ text }) => !splitWords(text).some((word) => privateWords.has(word)));
}

/** The terms for transcribing `note`: the lists of its owner and organisation, then the names in its context. */
export async function readVocabulary(firestore: Firestore, note: Note): Promise<Term[]> {
  const [client, slides, profile] = await Promise.all([
    readLinkedClient(firestore, note),
    readSlides(firestore, note),
    readSettings(firestore, getPrivateScope(note.ownerId)),
  ]);
  const scope = { userId: note.ownerId, orgId: note.orgId ?? client?.orgId ?? null };
  const [personalTerms, organizations, products, teammateNames] = await Promise.all([
    omitPrivateClients(firestore, note, profile.vocabulary),
    readOrganizationSettings(firestore, scope),
    readProducts(firestore, scope, note, client),
    readTeammateNames(firestore, scope),
  ]);
  const names = [
    client?.name,
    client?.company,
    ...(client?.preferredAreas ?? []),
    ...Object.values(note.speakerNames),
    profile.displayName,
    ...organizations.map(({ name }) => name),
    ...teammateNames,
    ...products.map(({ area }) => area),
    ...findNames(products.map(({ name }) => name)),
    ...findNames(slides).slice(0, MAX_SLIDE_NAME_COUNT),
  ].flatMap((name) => (name && name.length <= MAX_TERM_LENGTH ? createTerm(name) : []));

  const sharedTerms = organizations.flatMap(({ vocabulary }) => vocabulary).slice(0, MAX_VOCABULARY_SIZE);
  const termByKey = new Map<string, Term>();
  for (const term of [...personalTerms, ...sharedTerms, ...names])
    if (!termByKey.has(foldText(term.text))) termByKey.set(foldText(term.text), term);
  return [...termByKey.values()];
}
