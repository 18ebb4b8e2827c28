import { createCommonError, getAnswerId } from '@cuemark/domain';
import { Conversation } from '../../../src/assistant';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';

const SELECTION = { scope: 'notes', orgId: null, focus: null } as const;
const COMMON_FIELDS = {
  ...SELECTION,
  userId: 'user',
  citations: [],
  sourceIds: [],
  conversation: null,
  query: null,
  unknownPhrases: [],
  remainingCount: 0,
};
const question = { ...COMMON_FIELDS, id: 'question', role: 'user', text: 'Why?', at: 1 } as const;
const answer = {
  ...COMMON_FIELDS,
  id: getAnswerId('question'),
  role: 'assistant',
  text: 'Because.',
  at: 2,
} as const;

async function createConversation() {
  const database = await createTestDatabase();
  const call = jest.fn().mockResolvedValue({ question, answer });
  const conversation = new Conversation({
    table: database.getTable('assistantMessages'),
    clock: { getTimeZone: () => 'UTC' },
    network: { getState: () => ({ isOnline: true }) },
    functions: { call },
    prepareSelection: async () => undefined,
  });
  conversation.start();
  return { database, call, conversation };
}

test('shows an exchange before sync delivers it, and once afterwards', async () => {
  const { database, conversation } = await createConversation();
  await conversation.askQuestion('Why?', SELECTION);
  expect(conversation.store.getState()).toEqual({ messages: [question, answer], pendingQuestion: null });
  await storePulledRecords(database, 'assistantMessages', [answer, question]);
  expect(conversation.store.getState().messages).toEqual([question, answer]);
  await conversation.clearHistory();
  expect(conversation.store.getState().messages).toEqual([]);
});

test('only the retry of a failed question reuses its id', async () => {
  const { call, conversation } = await createConversation();
  call.mockRejectedValueOnce(createCommonError('network_unavailable', 'response lost'));
  await expect(conversation.askQuestion('Why?', SELECTION)).rejects.toMatchObject({
    code: 'network_unavailable',
  });
  await conversation.askQuestion('Why?', SELECTION);
  await conversation.askQuestion('Why?', SELECTION);
  const [failedId, retryId, laterId] = call.mock.calls.map(([, { questionId }]) => questionId);
  expect(retryId).toBe(failedId);
  expect(laterId).not.toBe(failedId);
});

test('an edited query replaces its exchange, also while sync delivers the earlier version', async () => {
  const { database, call, conversation } = await createConversation();
  await conversation.askQuestion('Why?', SELECTION);
  const query = { entity: 'todo', conditions: [], sort: null, aggregate: null, select: [] };
  const exchange = { question: { ...question, at: 3 }, answer: { ...answer, query, at: 4 } };
  call.mockResolvedValue(exchange);
  await conversation.editQuery(answer, query);
  await storePulledRecords(database, 'assistantMessages', [answer, question]);
  expect(call.mock.lastCall[1]).toMatchObject({ questionId: 'question', query });
  expect(conversation.store.getState().messages).toEqual(Object.values(exchange));
});
