import {
  ASSISTANT_TIMEOUT_MS,
  type AssistantMessage,
  type AssistantRequest,
  createCommonError,
  getAnswerId,
  getPayingOrgId,
  MINUTE_MS,
} from '@cuemark/domain';
import { tzOffset } from '@date-fns/tz';
import { assertEntitled } from '../../data/ledgers/payments';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { answerQuestion } from '../../engines/answering/answerQuestion';
import { readExchanges, saveExchange } from '../../data/assistant/history';
import { loadKnowledge } from '../../data/assistant/loadKnowledge';
import type { WorkspaceCache } from '../../data/assistant/WorkspaceCache';
import type { AnswerWriter } from '../../engines/answering/generative/writeAnswer';

export const QUESTION_RATE_LIMIT = { name: 'askAssistant', maxCount: 60, windowMs: 5 * MINUTE_MS };
/** Leaves the function time to answer without the model. */
const WRITING_TIMEOUT_MS = ASSISTANT_TIMEOUT_MS - MINUTE_MS;

interface AssistantContext extends ServerContext {
  cache: WorkspaceCache;
  /** Null without a language model. */
  writer: AnswerWriter | null;
}

export async function askAssistant(context: AssistantContext, userId: string, request: AssistantRequest) {
  const { firestore, cache, writer } = context;
  const { scope, orgId, focus, questionId, timeZone } = request;
  const askedAt = context.now();
  if (Number.isNaN(tzOffset(timeZone, new Date(askedAt))))
    throw createCommonError('invalid_input', `timeZone ${timeZone} is unknown`);
  await assertEntitled(context, { userId, orgId: getPayingOrgId(request) }, { feature: 'ai' });
  await consumeRateLimit(context, QUESTION_RATE_LIMIT, userId);

  const [knowledge, history] = await Promise.all([
    loadKnowledge(context, cache, userId, request),
    readExchanges(firestore, userId, request),
  ]);
  const result = await answerQuestion(knowledge, request.question, {
    history,
    query: request.query,
    writer: writer && { ...writer, signal: AbortSignal.timeout(WRITING_TIMEOUT_MS) },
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
    query: null,
    unknownPhrases: [],
    remainingCount: 0,
    at: askedAt,
  };
  const answer: AssistantMessage = {
    ...commonFields,
    ...result,
    id: getAnswerId(questionId),
    role: 'assistant',
    at: askedAt + 1,
  };
  await saveExchange(firestore, question, answer);
  return { question, answer };
}
