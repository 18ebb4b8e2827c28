import {
  answerChunkSchema,
  askAssistantContract,
  type AssistantMessage,
  type AssistantRequest,
  type AssistantSelection,
  clearAssistantHistoryContract,
  createCommonError,
  createId,
  getAnswerId,
  isSameSelection,
  type RecordQuery,
} from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import type { Table } from '../storage';
import type { Clock, FunctionsClient, NetworkMonitor, Unsubscribe } from '../types';

interface ConversationDependencies {
  table: Table<AssistantMessage>;
  clock: Clock;
  network: NetworkMonitor;
  /** Null when signed out. */
  functions: FunctionsClient | null;
  /** Brings the server up to date with what the question can draw on. */
  prepareSelection(selection: AssistantSelection): Promise<void>;
}

export interface PendingQuestion extends AssistantSelection {
  questionId: string;
  question: string;
  partialAnswer: string;
}

interface ConversationState {
  /** Oldest first. */
  messages: readonly AssistantMessage[];
  pendingQuestion: PendingQuestion | null;
}

/** The replicated history, with the results of this device's calls applied before sync delivers them. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({ messages: [], pendingQuestion: null }));
  /** Null stands for a removal. An entry ends when sync changes its message. */
  private readonly overrides = new Map<string, AssistantMessage | null>();
  private failedQuestion: PendingQuestion | null = null;

  constructor(private readonly dependencies: ConversationDependencies) {}

  start(): Unsubscribe {
    this.publishMessages();
    const { table } = this.dependencies;
    return table.subscribe((ids) => {
      // Sync can still be delivering the version before an edit.
      for (const id of ids)
        if ((table.get(id)?.at ?? Infinity) >= (this.overrides.get(id)?.at ?? 0)) this.overrides.delete(id);
      this.publishMessages();
    });
  }

  async askQuestion(question: string, selection: AssistantSelection): Promise<AssistantMessage> {
    this.requireConnection();
    const { failedQuestion } = this;
    // A response can be lost after the server stored the answer, so a repeated question keeps its id.
    const isRetry = failedQuestion?.question === question && isSameSelection(failedQuestion, selection);
    const pendingQuestion = {
      ...selection,
      questionId: isRetry ? failedQuestion.questionId : createId(),
      question,
      partialAnswer: '',
    };
    const previousAnswerId = this.store.getState().messages.at(-1)?.id ?? null;
    this.store.setState({ pendingQuestion });
    this.failedQuestion = null;
    try {
      const request = {
        ...selection,
        questionId: pendingQuestion.questionId,
        question,
        query: null,
        previousAnswerId,
      };
      return await this.requestAnswer(request, (partialAnswer) =>
        this.store.setState({ pendingQuestion: { ...pendingQuestion, partialAnswer } }),
      );
    } catch (error) {
      this.failedQuestion = pendingQuestion;
      throw error;
    } finally {
      this.store.setState({ pendingQuestion: null });
    }
  }

  /** Replaces `answer` with the result of `query`. The exchange becomes the latest. */
  async editQuery(answer: AssistantMessage, query: RecordQuery): Promise<AssistantMessage> {
    const question = this.store.getState().messages.find(({ id }) => getAnswerId(id) === answer.id);
    if (!question) throw createCommonError('not_found', `answerId ${answer.id} has no question`);
    const { scope, orgId, focus, id: questionId, text } = question;
    return this.requestAnswer({
      scope,
      orgId,
      focus,
      questionId,
      question: text,
      query,
      previousAnswerId: null,
    });
  }

  async clearHistory(): Promise<void> {
    const { messages } = this.store.getState();
    await this.requireConnection().call(clearAssistantHistoryContract, null);
    for (const { id } of messages) this.overrides.set(id, null);
    this.publishMessages();
  }

  private async requestAnswer(
    request: Omit<AssistantRequest, 'timeZone'>,
    onText?: (text: string) => void,
  ): Promise<AssistantMessage> {
    const { table, clock, prepareSelection } = this.dependencies;
    const functions = this.requireConnection();
    await prepareSelection(request);
    const { question, answer } = await functions.call(
      askAssistantContract,
      { ...request, timeZone: clock.getTimeZone() },
      { onChunk: (chunk) => onText?.(answerChunkSchema.parse(chunk).text) },
    );
    for (const message of [question, answer]) {
      if (table.get(message.id)?.at !== message.at) this.overrides.set(message.id, message);
    }
    this.publishMessages();
    return answer;
  }

  private requireConnection(): FunctionsClient {
    const { functions, network } = this.dependencies;
    if (!functions) throw createCommonError('unauthenticated', 'The Assistant requires an account');
    if (!network.getState().isOnline) throw createCommonError('network_unavailable', 'isOnline is false');
    return functions;
  }

  private publishMessages(): void {
    const storedMessages = this.dependencies.table.getAll().filter(({ id }) => !this.overrides.has(id));
    const messages = [...storedMessages, ...this.overrides.values()].filter((message) => message !== null);
    this.store.setState({ messages: messages.sort((left, right) => left.at - right.at) });
  }
}
