import { defineErrors } from '@cuemark/domain';
import { z } from 'zod';
import type { LanguageModelConfiguration } from './configuration';

export interface TextRequest {
  /** The system message. It must contain no text from users. */
  instructions: string;
  /** Untrusted content. It is sent as one JSON value, so it cannot terminate its own delimiter. */
  data: unknown;
  maxTokenCount: number;
  signal?: AbortSignal;
}

export interface JsonRequest<Output> extends TextRequest {
  schema: z.ZodType<Output>;
}

export interface LanguageModel {
  generateJson<Output>(request: JsonRequest<Output>): Promise<Output>;
  /** Yields text fragments as the server produces them. */
  streamText(request: TextRequest): AsyncIterable<string>;
}

const createLanguageModelError = defineErrors({
  language_model_unavailable: "The AI service isn't responding. Try again in a moment.",
  language_model_invalid_output: "The AI service gave an answer that couldn't be used. Try again.",
  language_model_token_limit: 'This is too long for the AI service.',
});

const MAX_RETRY_COUNT = 1;

async function createClient({ baseUrl, apiKey, timeoutMs }: LanguageModelConfiguration) {
  const { OpenAI } = await import('openai');
  // Every credential is explicit, because the SDK otherwise reads OPENAI_* variables. It also requires
  // a key, so a server without one gets a placeholder whose header is removed.
  return new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'unused',
    adminAPIKey: null,
    organization: null,
    project: null,
    defaultHeaders: apiKey ? {} : { Authorization: null },
    timeout: timeoutMs,
    maxRetries: MAX_RETRY_COUNT,
  });
}

function convertRequestError(cause: unknown) {
  const isContextExceeded = /context (?:size|length|window)/i.test(String(cause));
  const code = isContextExceeded ? 'language_model_token_limit' : 'language_model_unavailable';
  return createLanguageModelError(code, `Chat completion request failed: ${String(cause)}`, { cause });
}

export function createLanguageModel(configuration: LanguageModelConfiguration): LanguageModel {
  // The SDK substitutes its vendor's address for an empty one.
  if (!configuration.baseUrl) throw new Error('configuration.baseUrl must not be empty');

  const createBody = ({ instructions, data, maxTokenCount }: TextRequest) => ({
    model: configuration.model,
    temperature: 0,
    max_tokens: maxTokenCount,
    messages: [
      { role: 'system' as const, content: instructions },
      // Escaping "<" keeps chat-template control tokens in the data from being tokenised as such.
      { role: 'user' as const, content: JSON.stringify(data).replaceAll('<', '\\u003c') },
    ],
  });
  // The SDK's timeout ends when the headers arrive; this signal also bounds the response body.
  const createSignal = ({ signal }: TextRequest) =>
    AbortSignal.any([
      AbortSignal.timeout(configuration.timeoutMs * (MAX_RETRY_COUNT + 1)),
      ...(signal ? [signal] : []),
    ]);

  return {
    async generateJson(request) {
      const client = await createClient(configuration);
      const jsonSchema = { name: 'result', strict: true, schema: z.toJSONSchema(request.schema) };
      const choice = await client.chat.completions
        .create(
          { ...createBody(request), response_format: { type: 'json_schema', json_schema: jsonSchema } },
          { signal: createSignal(request) },
        )
        .then(({ choices }) => choices[0])
        .catch((error: unknown) => Promise.reject(convertRequestError(error)));
      if (choice?.finish_reason === 'length') {
        throw createLanguageModelError(
          'language_model_token_limit',
          `Completion was truncated at maxTokenCount ${request.maxTokenCount}`,
        );
      }
      try {
        return request.schema.parse(JSON.parse(choice?.message.content ?? ''));
      } catch (cause) {
        throw createLanguageModelError(
          'language_model_invalid_output',
          'Completion content does not match the JSON schema',
          { cause },
        );
      }
    },

    async *streamText(request) {
      const client = await createClient(configuration);
      let isFinished = false;
      try {
        const stream = await client.chat.completions.create(
          { ...createBody(request), stream: true },
          { signal: createSignal(request) },
        );
        for await (const { choices } of stream) {
          if (choices[0]?.delta.content) yield choices[0].delta.content;
          if (choices[0]?.finish_reason) isFinished = true;
        }
      } catch (error) {
        throw convertRequestError(error);
      }
      if (!isFinished && !request.signal?.aborted)
        throw convertRequestError('stream ended without finish_reason');
    },
  };
}
