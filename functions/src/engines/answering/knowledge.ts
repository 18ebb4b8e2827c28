import type {
  AssistantScope,
  AssistantSelection,
  CitationTarget,
  Client,
  FieldDef,
  FollowUp,
  Note,
  Organization,
  Product,
  QueryContext,
  QueryEntity,
  Todo,
} from '@cuemark/domain';

/** The unit of retrieval: a few sentences, one on each line of `text`. */
export interface Passage {
  kind: 'speech' | 'text' | 'field' | 'summary' | 'decisions' | 'skill';
  text: string;
  speaker?: string;
  startMs?: number;
  pageNumber?: number;
  /** Set when the text belongs to another record than its source, such as a client's follow-up. */
  sourceId?: string;
}

/** What a line of an answer cites. */
export interface Evidence {
  target: CitationTarget;
  label: string;
  sourceIds: string[];
}

export interface IndexedText {
  termVector: Uint32Array;
  readPassages(): Promise<Passage[]>;
}

/** One searchable note, attachment, client or product. */
export interface Source extends Evidence, IndexedText {
  /** Names that apply to every passage: the title, the tags, the linked client or the parent record. */
  heading: string;
  createdAt: number;
  /** Of a note or its attachment. */
  noteId?: string;
}

export type WorkspaceSettings = Pick<
  Organization,
  'templateId' | 'currency' | 'timeZone' | 'poolReleaseDays' | 'stages'
>;

/** Everything that one question may draw on. Permissions have been applied; the engine checks none. */
export interface Knowledge extends AssistantSelection, WorkspaceSettings {
  userId: string;
  now: number;
  sources: Source[];
  notes: Note[];
  clients: Client[];
  followUps: FollowUp[];
  products: Product[];
  fieldDefs: FieldDef[];
  pooledClientCount: number;
  /** The members who hold `clients`. Empty in the private workspace. */
  assignees: { userId: string; name: string }[];
  /** The to-dos of `notes`. */
  readTodos(): Promise<Todo[]>;
}

/** The likeliest subject of a question comes first. */
const ENTITIES_BY_SCOPE: Record<AssistantScope, QueryEntity[]> = {
  notes: ['todo', 'note', 'client', 'product'],
  clients: ['client', 'product', 'todo', 'note'],
  products: ['product', 'client'],
  organization: ['todo', 'product', 'client', 'note'],
};

/** Without clients, "Who is paying cash?" in My notes can only be about what was said. */
export function getQueryEntities({ scope, clients, products }: Knowledge): QueryEntity[] {
  const isAbsent = (entity: QueryEntity) =>
    (entity === 'client' ? clients : entity === 'product' ? products : null)?.length === 0;
  return ENTITIES_BY_SCOPE[scope].filter((entity) => scope !== 'notes' || !isAbsent(entity));
}

/** To-dos are read only for a query about them. */
export async function createQueryContext(knowledge: Knowledge, entity: QueryEntity): Promise<QueryContext> {
  return { ...knowledge, todos: entity === 'todo' ? await knowledge.readTodos() : [] };
}
