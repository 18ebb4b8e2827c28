import { CLIENT_SERVER_FIELDS, isBudgetOrdered } from '../clients';
import { ATTACHMENT_SERVER_FIELDS, NOTE_SERVER_FIELDS } from '../notes';
import type { CollectionName, CollectionRecord, SyncRecord } from './collections';
import {
  addClientCommentsContract,
  addNoteCommentsContract,
  createOrganizationClientsContract,
  type SaveContract,
  saveOrganizationFollowUpsContract,
} from './contracts';

/**
 * How concurrent changes of one field combine. Without a strategy, the server's value stays and the user is asked.
 * `text` and `line` merge three-way and keep both sides of a conflict, `line` without adding a line break.
 * `union` is `byId`, but also keeps the items of a provisional record.
 * `latest` is for a value that the user does not enter: the later push wins.
 */
export type MergeStrategy = 'text' | 'line' | 'map' | 'set' | 'byId' | 'union' | 'latest';

export type Writer = 'owner' | 'server';

export interface CollectionDefinition<Row = SyncRecord> {
  /** Who writes the collection in each kind of workspace. It does not exist in an omitted kind. */
  writers: { private?: Writer; org?: Writer };
  /** In an organisation, this callable replaces the owner's direct creation, and optionally updates. */
  orgCallable?: {
    contract: SaveContract;
    handlesUpdates: boolean;
  };
  /** Server-owned fields with the values that a new record must have. */
  serverFields?: Partial<Row>;
  merge?: { [Field in keyof Row]?: MergeStrategy };
  /**
   * A merge that would violate one of these is a conflict of all its `fields`. Without `isMet`, the fields are one
   * value, which must come from one side.
   */
  constraints?: { fields: readonly (keyof Row & string)[]; isMet?(this: void, record: Row): boolean }[];
  /** Whether a new `record` only fills the blank values of one that the account already has under its id. */
  isProvisional?(this: void, record: Row): boolean;
  /**
   * Fields that refer to a record without which this one has no meaning: it is moved, handed over and removed
   * with that parent. Null marks a mere link.
   */
  parents?: { [Field in keyof Row]?: CollectionName | null };
}

type ReferenceField<Row> = keyof Row & ('noteId' | 'productId' | 'clientId');
/** Makes a reference that is missing from `parents` a compile error. */
type DeclaredReferences<Row> = [ReferenceField<Row>] extends [never]
  ? unknown
  : { parents: Record<ReferenceField<Row>, unknown> };

const OWNER_WRITTEN = { private: 'owner', org: 'owner' } as const;
const SCHEDULE_CONSTRAINT = { fields: ['dueDate', 'dueTime'] } as const;

const COLLECTION_DEFINITIONS = {
  profiles: {
    writers: { private: 'owner' },
    isProvisional: () => true,
    merge: { businessCard: 'map', vocabulary: 'union' },
  },
  notes: {
    writers: OWNER_WRITTEN,
    serverFields: NOTE_SERVER_FIELDS,
    // Never pushed in this state, so a damaged database has lost the note's later versions.
    isProvisional: ({ status }) => status === 'recording',
    merge: {
      title: 'line',
      body: 'text',
      tags: 'set',
      productIds: 'set',
      markers: 'byId',
      speakerNames: 'map',
      audio: 'latest',
      deletedAt: 'latest',
      durationMs: 'latest',
      source: 'latest',
      timeZone: 'latest',
      notesLanguage: 'latest',
    },
    parents: { clientId: null },
  },
  attachments: {
    writers: OWNER_WRITTEN,
    serverFields: ATTACHMENT_SERVER_FIELDS,
    parents: { noteId: 'notes', productId: 'products' },
  },
  todos: {
    writers: OWNER_WRITTEN,
    merge: { text: 'line', isDoubtful: 'latest' },
    constraints: [SCHEDULE_CONSTRAINT],
    parents: { noteId: 'notes' },
  },
  corrections: { writers: OWNER_WRITTEN, merge: { text: 'line' }, parents: { noteId: 'notes' } },
  outputEdits: {
    writers: OWNER_WRITTEN,
    merge: { text: 'line', originalText: 'latest', startMs: 'latest', heading: 'latest' },
    parents: { noteId: 'notes' },
  },
  clients: {
    writers: OWNER_WRITTEN,
    orgCallable: { contract: createOrganizationClientsContract, handlesUpdates: false },
    serverFields: CLIENT_SERVER_FIELDS,
    merge: {
      needs: 'text',
      notes: 'text',
      otherPhones: 'set',
      otherEmails: 'set',
      preferredAreas: 'set',
      customFields: 'map',
      productStates: 'map',
      closedOn: 'latest',
      dealHistory: 'latest',
    },
    constraints: [
      { fields: ['budgetMin', 'budgetMax'], isMet: (client) => isBudgetOrdered(client) },
      { fields: ['status', 'stageId', 'closedOn', 'closeReason'] },
      { fields: ['nextFollowUpAt', 'nextFollowUpTime'] },
    ],
  },
  followUps: {
    writers: OWNER_WRITTEN,
    orgCallable: { contract: saveOrganizationFollowUpsContract, handlesUpdates: true },
    merge: { summary: 'text', replacedDate: 'latest' },
    parents: { clientId: 'clients', noteId: null },
  },
  tasks: {
    writers: { private: 'owner' },
    merge: { text: 'line', startMs: 'latest' },
    constraints: [SCHEDULE_CONSTRAINT],
    parents: { clientId: null, productId: null, noteId: null },
  },
  clientComments: {
    writers: { org: 'owner' },
    orgCallable: { contract: addClientCommentsContract, handlesUpdates: false },
    parents: { clientId: 'clients' },
  },
  noteComments: {
    writers: { org: 'owner' },
    orgCallable: { contract: addNoteCommentsContract, handlesUpdates: false },
    parents: { noteId: 'notes' },
  },
  unreadComments: { writers: { private: 'owner' } },
  suggestionDecisions: {
    writers: { private: 'owner' },
    merge: { decision: 'latest', value: 'latest', quote: 'latest', startMs: 'latest' },
    parents: { clientId: null, noteId: null },
  },
  products: { writers: OWNER_WRITTEN, merge: { description: 'text', notes: 'text', attributes: 'map' } },
  fieldDefs: {
    writers: { private: 'owner', org: 'server' },
    merge: { options: 'set', order: 'latest', isDeleted: 'latest' },
  },
  skills: {
    writers: { private: 'owner' },
    merge: { prompt: 'text' },
    // Each device adds a template's starter Skills under the same ids.
    isProvisional: ({ createdAt, updatedAt }) => updatedAt === createdAt,
  },
  jobs: { writers: { private: 'server' } },
  entitlements: { writers: { private: 'server', org: 'server' } },
  creditLedger: { writers: { private: 'server', org: 'server' }, parents: { noteId: null } },
  usage: { writers: { private: 'server', org: 'server' } },
  assistantMessages: { writers: { private: 'server' } },
  organizationLinks: { writers: { private: 'server' } },
  organizations: { writers: { org: 'server' } },
  units: { writers: { org: 'server' } },
  memberships: { writers: { org: 'server' } },
} satisfies {
  [Name in CollectionName]: CollectionDefinition<CollectionRecord<Name>> &
    DeclaredReferences<CollectionRecord<Name>>;
};

type Writers<Name extends CollectionName> = (typeof COLLECTION_DEFINITIONS)[Name]['writers'];
export type OwnerWrittenName = {
  [Name in CollectionName]: 'owner' extends Writers<Name>[keyof Writers<Name>] ? Name : never;
}[CollectionName];

/** Fields that are fixed at creation. Only the server changes them, when it moves or hands over a record. */
const IDENTITY_FIELDS: readonly string[] = [
  'id',
  'ownerId',
  'authorId',
  'workspace',
  'orgId',
  'createdAt',
  'isHandedOver',
  'isLate',
];

export function getCollectionDefinition(name: CollectionName): CollectionDefinition {
  return COLLECTION_DEFINITIONS[name];
}

export function getWriter(name: CollectionName, orgId: string | null): Writer | undefined {
  return getCollectionDefinition(name).writers[orgId === null ? 'private' : 'org'];
}

export function isEditableField(name: CollectionName, field: string): boolean {
  const { serverFields = {}, parents = {} } = getCollectionDefinition(name);
  return !IDENTITY_FIELDS.includes(field) && !(field in serverFields) && !parents[field];
}

export function getParents(
  name: CollectionName,
  record: SyncRecord,
): { collection: CollectionName; id: string }[] {
  return Object.entries(getCollectionDefinition(name).parents ?? {}).flatMap(([field, collection]) => {
    const id = record[field];
    return collection && typeof id === 'string' ? [{ collection, id }] : [];
  });
}
