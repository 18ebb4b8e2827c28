import { createHash } from 'node:crypto';
import { z } from 'zod';
import {
  type ChatBody,
  type Completion,
  createChatBody,
  requestCompletion,
  streamCompletion,
  type TextRequest,
} from './chatCompletion';
import type { LanguageModelConfiguration } from './configuration';
import { readContextTokenCount } from './contextWindow';
import { createLanguageModelError } from './languageModelError';
import { parseReply, salvageReply } from './parseReply';
import { estimateTokenCount } from './tokens';

export interface JsonRequest<Output> extends TextRequest {
  /** An object. It constrains decoding, but the model never sees it: `instructions` must describe the reply. */
  schema: z.ZodType<Output>;
  /** After a failed repair, keep the reply's complete and valid list elements instead of failing. */
  allowsPartialReply?: boolean;
}

export interface LanguageModel {
  readonly parallelRequestCount: number;
  /** The window that the instructions, data and reply of one request share, as the server reports it. */
  getContextTokenCount(): Promise<number>;
  /** Asks once more when the reply is invalid. */
  generateJson<Output>(request: JsonRequest<Output>): Promise<Output>;
  generateText(request: TextRequest): Promise<Completion>;
  /** Yields text fragments as the server produces them. */
  streamText(request: TextRequest): AsyncIterable<string>;
}

/** Holds each valid result as JSON under the hash of its request, so that an interrupted run repeats no request. */
export interface CheckpointStore {
  readCheckpoint(requestHash: string): Promise<string | null>;
  writeCheckpoint(requestHash: string, json: string): Promise<void>;
}

/** The chat template, and the two messages of a repair. */
const OVERHEAD_TOKEN_COUNT = 200;
/** Greedy decoding can loop; Qwen's model cards advise a presence penalty against that. */
const REPAIR_PRESENCE_PENALTY = 1;

/** The tokens that a request can spend on `data`. */
export function getDataTokenLimit(
  contextTokenCount: number,
  { instructions, maxTokenCount }: Pick<TextRequest, 'instructions' | 'maxTokenCount'>,
): number {
  return contextTokenCount - estimateTokenCount(instructions) - maxTokenCount - OVERHEAD_TOKEN_COUNT;
}

/** Omits the invalid reply, which the window has no room for. The unchanged prefix stays in the server's cache. */
function createRepairBody(body: ChatBody, problem: string): ChatBody {
  const content = `Your reply was rejected. ${problem}\nReply again with compact JSON only. Be brief and repeat nothing.`;
  return {
    ...body,
    presence_penalty: REPAIR_PRESENCE_PENALTY,
    messages: [...body.messages, { role: 'assistant', content: '(omitted)' }, { role: 'user', content }],
  };
}

export function createLanguageModel(
  configuration: LanguageModelConfiguration,
  checkpoints?: CheckpointStore,
): LanguageModel {
  // The SDK substitutes its vendor's address for an empty one.
  if (!configuration.baseUrl) throw new Error('configuration.baseUrl must not be empty');
  let contextTokenCount: number | undefined;

  async function requestJson<Output>(body: ChatBody, request: JsonRequest<Output>): Promise<Output> {
    const { schema, signal } = request;
    const reply = await requestCompletion(configuration, body, signal);
    const result = parseReply(reply.text, schema);
    if ('output' in result) return result.output;

    const repair = await requestCompletion(configuration, createRepairBody(body, result.problem), signal);
    const repairResult = parseReply(repair.text, schema);
    if ('output' in repairResult) return repairResult.output;

    const [fullestPart] = (request.allowsPartialReply ? [reply, repair] : [])
      .flatMap(({ text }) => salvageReply(text, schema) ?? [])
      .sort((left, right) => JSON.stringify(right).length - JSON.stringify(left).length);
    if (fullestPart) return fullestPart.output;
    throw createLanguageModelError(
      repair.isTruncated ? 'language_model_token_limit' : 'language_model_invalid_output',
      `The repaired reply is invalid (maxTokenCount ${request.maxTokenCount}): ${repairResult.problem}`,
    );
  }

  async function runWithCheckpoint<Result>(body: ChatBody, sendRequest: () => Promise<Result>) {
    const requestHash = createHash('sha256')
      .update(JSON.stringify([configuration.model, body]))
      .digest('hex');
    const json = await checkpoints?.readCheckpoint(requestHash);
    if (json) return JSON.parse(json) as Result;
    const result = await sendRequest();
    await checkpoints?.writeCheckpoint(requestHash, JSON.stringify(result));
    return result;
  }

  return {
    parallelRequestCount: configuration.parallelRequestCount ?? 1,

    getContextTokenCount: async () => (contextTokenCount ??= await readContextTokenCount(configuration)),

    generateJson(request) {
      const jsonSchema = { name: 'result', strict: true, schema: z.toJSONSchema(request.schema) };
      const body: ChatBody = {
        ...createChatBody(request),
        response_format: { type: 'json_schema', json_schema: jsonSchema },
      };
      return runWithCheckpoint(body, () => requestJson(body, request));
    },

    generateText(request) {
      const body = createChatBody(request);
      return runWithCheckpoint(body, async () => {
        const completion = await requestCompletion(configuration, body, request.signal);
        if (completion.text.trim()) return completion;
        throw createLanguageModelError('language_model_invalid_output', 'The reply has no text');
      });
    },

    streamText: (request) => streamCompletion(configuration, createChatBody(request), request.signal),
  };
}
