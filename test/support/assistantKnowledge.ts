import {
  createNote,
  createWorkspaceRecord,
  DAY_MS,
  getFollowUpActivity,
  selectDocuments,
} from '@cuemark/domain';
import { extractiveAnalyzer } from '../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { answerQuestion } from '../../functions/src/engines/answering/answerQuestion';
import { createSources } from '../../functions/src/engines/answering/createSources';
import type { Knowledge } from '../../functions/src/engines/answering/knowledge';
import {
  createDocumentPassages,
  createNotePassages,
} from '../../functions/src/engines/answering/retrieval/passages';
import { indexPassages } from '../../functions/src/engines/answering/retrieval/termVector';
import { reconcileTodos } from '../../functions/src/engines/analysis/reconcileTodos';
import {
  createTestClient,
  createTestFollowUp,
  createTestProduct,
  TEST_NOW,
  TEST_WORKSPACE,
} from './clientRecords';
import { lecture, meeting, memo, visit } from './transcripts';

const getPastTime = (dayCount: number) => TEST_NOW - dayCount * DAY_MS;

const followUps = [
  createTestFollowUp({
    clientId: 'chen',
    at: getPastTime(20),
    summary: 'Worried about flooding near the river.',
  }),
  createTestFollowUp({ clientId: 'okafor', at: getPastTime(1), kind: 'visit', summary: 'Viewed Mill Lane.' }),
  ...[35, 40, 45].map((dayCount) =>
    createTestFollowUp({ clientId: 'novak', at: getPastTime(dayCount), outcome: 'no_reply' }),
  ),
];
const clients = [
  createTestClient({
    id: 'chen',
    name: 'Maya Chen',
    status: 'active',
    phone: '+1 415 555 0134',
    needs: 'Garden, near a school',
    preferredAreas: ['Riverside'],
    budgetMin: '300000',
    budgetMax: '400000',
    nextFollowUpAt: '2027-01-04',
    customFields: { financing: 'Cash', deletedField: 'Zebra' },
  }),
  createTestClient({
    id: 'okafor',
    name: 'Grace Okafor',
    needs: 'Three bedrooms and a garden',
    preferredAreas: ['Riverside'],
    budgetMax: '450000',
    nextFollowUpAt: '2027-01-08',
  }),
  createTestClient({
    id: 'novak',
    name: 'Petr Novák',
    needs: 'Balcony',
    preferredAreas: ['Old Town'],
    budgetMax: '900000',
    nextFollowUpAt: '2026-12-20',
  }),
].map((client) => ({
  ...client,
  ...getFollowUpActivity(followUps.filter(({ clientId }) => clientId === client.id)),
}));
const products = [
  createTestProduct({
    id: 'mill',
    name: '12 Mill Lane',
    area: 'Riverside',
    price: '350000',
    description: 'Large garden near the school. No parking.',
    attributes: { bedrooms: '3', propertyType: 'House' },
  }),
  createTestProduct({
    id: 'loft',
    name: 'Clocktower Loft',
    area: 'Old Town',
    price: '820000',
    description: 'Two-bedroom loft with a balcony and parking.',
    attributes: { propertyType: 'Apartment' },
  }),
  createTestProduct({
    id: 'cottage',
    name: 'Riverside Cottage',
    area: 'Riverside',
    price: '480000',
    description: 'Thatched roof.',
    attributes: { bedrooms: '4', propertyType: 'House' },
  }),
  createTestProduct({
    id: 'barn',
    name: 'The Old Barn',
    area: 'Hillcrest',
    price: '200000',
    availability: 'sold',
  }),
];

export function createTestAttachment(fields, scope = TEST_WORKSPACE) {
  const file = {
    kind: 'pdf',
    fileName: 'Survey.pdf',
    extension: 'pdf',
    mime: 'application/pdf',
    sizeBytes: 1,
  };
  return {
    ...createWorkspaceRecord('survey', scope, TEST_NOW),
    ...file,
    noteId: null,
    productId: null,
    atMs: null,
    remoteUrl: null,
    textStatus: 'extracted',
    ...fields,
  };
}

/** An estate agent's private workspace on `TEST_NOW`. Returns a function that selects a scope of it. */
export async function createSampleWorkspace() {
  const texts = new Map();
  const todos = [];
  const noteSeeds = [
    { input: meeting, id: 'festival', title: 'Food festival', createdAt: getPastTime(1) },
    { input: visit, id: 'visit', title: 'First visit', clientId: 'okafor', createdAt: getPastTime(8) },
    { input: lecture, id: 'lecture', title: 'Economics 101', createdAt: getPastTime(2) },
    {
      input: memo,
      id: 'memo',
      title: 'Kitchen',
      body: '# Alarm code\n4471\n\n- The **spare key** is with Mr. Ito.',
      createdAt: getPastTime(14),
    },
  ];
  for (const { input, ...fields } of noteSeeds) {
    const note = createNote({
      ownerId: TEST_WORKSPACE.userId,
      scenario: input.scenario,
      source: 'mic',
      timeZone: 'UTC',
      ...fields,
    });
    const { outputs } = await extractiveAnalyzer.analyzeTranscript({ ...input, recordedAt: note.createdAt });
    todos.push(...reconcileTodos(note, [], outputs.todos.content.todos, TEST_NOW).writtenTodos);
    texts.set(note, indexPassages(createNotePassages(note, input.segments, Object.values(outputs))));
  }
  const allNotes = [...texts.keys()];
  const survey = createTestAttachment({ productId: 'mill' });
  const surveyPages = [
    'Building survey',
    'The roof was replaced in\nthe summer of 2021.\nThe boiler is due for a service.',
  ];
  texts.set(survey, indexPassages(createDocumentPassages(surveyPages, true)));

  return (scope: Knowledge['scope'], focus: Knowledge['focus'] = null): Knowledge => {
    const selection = { scope, orgId: null, focus };
    const baseRecords = {
      ...TEST_WORKSPACE,
      ...selection,
      clients: clients.filter(({ id }) => !focus || id === focus.id),
      products,
    };
    const { notes, attachments } = selectDocuments(selection, {
      ...baseRecords,
      notes: allNotes,
      attachments: [survey],
    });
    const records = {
      ...baseRecords,
      now: TEST_NOW,
      notes,
      followUps,
      fieldDefs: [],
      pooledClientCount: 0,
      assignees: [],
      readTodos: async () => todos,
    };
    return {
      ...records,
      sources: createSources(
        records,
        new Map([...notes, ...attachments].map((record) => [record, texts.get(record)])),
      ),
    };
  };
}

/** Asks the questions, which ` > ` separates, in one conversation. Returns the last answer. */
export async function askQuestions(knowledge: Knowledge, questions: string, options = {}) {
  const history = [];
  for (const question of questions.split(' > '))
    history.push({ question, answer: await answerQuestion(knowledge, question, { ...options, history }) });
  return history.at(-1).answer;
}
