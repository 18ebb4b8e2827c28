import {
  addFieldDefaults,
  ATTACHMENT_SERVER_FIELDS,
  CLIENT_SERVER_FIELDS,
  type CollectionRecord,
  createId,
  createNote,
  createProfile,
  createWorkspaceRecord,
  type Scope,
} from '@cuemark/domain';

export const SAMPLE_AUDIO = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 5, chunkCount: 1 };

const createSampleFields = (userId: string) => ({
  profiles: createProfile(userId, 1000),
  notes: createNote({ ownerId: userId, scenario: 'memo', source: 'mic', createdAt: 1000, timeZone: 'UTC' }),
  attachments: {
    ...ATTACHMENT_SERVER_FIELDS,
    extension: 'txt',
    mime: 'text/plain',
    sizeBytes: 5,
    noteId: 'note',
    productId: null,
    kind: 'text',
    fileName: 'agenda.txt',
    atMs: null,
  },
  todos: {
    noteId: 'note',
    text: 'Call Ana',
    startMs: 0,
    done: false,
    dueDate: null,
    assignee: null,
    origin: 'user',
    isDoubtful: false,
  },
  outputEdits: {
    noteId: 'note',
    kind: 'decision',
    originalText: 'Rent it',
    startMs: 0,
    heading: '',
    text: 'Buy it',
    isDeleted: false,
  },
  tasks: {
    kind: 'appointment',
    text: 'Viewing',
    done: false,
    dueDate: '2027-01-09',
    dueTime: { date: '2027-01-09', at: Date.UTC(2027, 0, 9, 10, 30), reminderMinutes: 30 },
    clientId: 'client',
    productId: null,
    noteId: null,
    startMs: 0,
  },
  corrections: { noteId: 'note', segmentId: 'segment', text: 'Riverside', speaker: null },
  clients: {
    ...CLIENT_SERVER_FIELDS,
    name: 'Ana Silva',
    phone: null,
    email: null,
    company: null,
    status: 'lead',
    needs: '',
    preferredAreas: [],
    budgetMin: null,
    budgetMax: null,
    customFields: {},
    nextFollowUpAt: null,
    templateId: 'general',
  },
  followUps: {
    clientId: 'client',
    authorId: userId,
    noteId: null,
    kind: 'call',
    outcome: 'replied',
    summary: 'Agreed on a viewing',
    at: 1000,
    nextAt: null,
  },
  suggestionDecisions: {
    clientId: 'client',
    noteId: 'note',
    fieldKey: 'needs',
    value: 'Garden',
    quote: 'We need a garden',
    startMs: 0,
    decision: 'accepted',
  },
  products: {
    name: 'Loft',
    category: '',
    area: null,
    price: null,
    availability: 'available',
    attributes: {},
    description: '',
    templateId: 'general',
  },
  fieldDefs: {
    scope: 'client',
    templateId: 'general',
    key: 'loan',
    label: 'Loan',
    type: 'text',
    options: [],
    required: false,
    order: 0,
  },
  skills: { name: 'Risks', prompt: 'List the risks', outputFormat: 'list' },
});

export type SampleCollection = keyof ReturnType<typeof createSampleFields>;

/** A valid new record of an owner-written collection. */
export function createSampleRecord<Name extends SampleCollection>(
  name: Name,
  scope: Scope,
  overrides: object = {},
): CollectionRecord<Name> {
  const id = name === 'profiles' ? 'profile' : createId();
  return addFieldDefaults(name, {
    ...createSampleFields(scope.userId)[name],
    ...createWorkspaceRecord(id, scope, 1000),
    ...overrides,
  }) as CollectionRecord<Name>;
}
