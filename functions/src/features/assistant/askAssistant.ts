import {
  type AssistantMessage,
  type AssistantRequest,
  createCommonError,
  deriveId,
  isSameSelection,
  MINUTE_MS,
} from '@cuemark/domain';
import { tzOffset } from '@date-fns/tz';
import { assertEntitled } from '../../data/ledgers/creditAccountStore';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { answerQuestion } from '../../engines/answering/answerQuestion';
import { readMessage, saveExchange } from '../../data/assistant/history';
import { loadKnowledge } from '../../data/assistant/loadKnowledge';
import type { WorkspaceCache } from '../../data/assistant/WorkspaceCache';
import type { AnswerWriter } from '../../engines/answering/writeAnswer';

export const QUESTION_RATE_LIMIT = { name: 'askAssistant', maxCount: 60, windowMs: 5 * MINUTE_MS };

interface AssistantContext extends ServerContext {
  cache: WorkspaceCache;
  /** Null without a language model. */
  writer: AnswerWriter | null;
}

export async function askAssistant(context: AssistantContext, userId: string, request: AssistantRequest) {
  const { firestore, cache, writer } = context;
  const { scope, orgId, focus, questionId, previousAnswerId, timeZone } = request;
  const askedAt = context.now();
  if (Number.isNaN(tzOffset(timeZone, new Date(askedAt))))
    throw createCommonError('invalid_input', `timeZone ${timeZone} is unknown`);
  await assertEntitled(context, userId, { feature: 'ai' });
  await consumeRateLimit(context, QUESTION_RATE_LIMIT, userId);

  const [knowledge, lastAnswer] = await Promise.all([
    loadKnowledge(context, cache, userId, request),
    previousAnswerId === null ? null : readMessage(firestore, userId, previousAnswerId),
  ]);
  const previousAnswer = lastAnswer && isSameSelection(lastAnswer, request) ? lastAnswer : null;
  const result = await answerQuestion(knowledge, request.question, {
    previous: previousAnswer?.conversation,
    writer,
  });

  const commonFields = { userId, scope, orgId, focus };
  const question: AssistantMessage = {
    ...commonFields,
    id: questionId,
    role: 'user',
    text: request.question,
    citations: [],
    sourceIds: [],
    conversation: null,
    at: askedAt,
  };
  const answer: AssistantMessage = {
    ...commonFields,
    ...result,
    id: deriveId(questionId, 'answer'),
    role: 'assistant',
    at: askedAt + 1,
  };
  await saveExchange(firestore, question, answer);
  return { question, answer };
}
