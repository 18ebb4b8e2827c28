import type { ChatCompletionCreateParamsStreaming } from 'openai/resources/chat/completions';
import type { LanguageModelConfiguration } from './configuration';
import { createLanguageModelError } from './languageModelError';
import { countMinimumTokens } from './tokens';

export interface TextRequest {
  /** The system message. It must contain no text from users. */
  instructions: string;
  /** Untrusted content. It is sent as one JSON value, so it cannot terminate its own delimiter. */
  data: unknown;
  maxTokenCount: number;
  signal?: AbortSignal;
}

export type ChatBody = Pick<
  ChatCompletionCreateParamsStreaming,
  'max_tokens' | 'presence_penalty' | 'response_format'
> & { messages: { role: 'system' | 'user' | 'assistant'; content: string }[] };

export interface Completion {
  text: string;
  /** Whether the reply ended at `max_tokens` or at the end of the window. */
  isTruncated: boolean;
  /** 0 when the server reports none. */
  promptTokenCount: number;
}

const MAX_RETRY_COUNT = 1;
/** A truncated prompt fills at least half of a 2,048-token window; a lower count is a server that does not count. */
const MIN_TRUNCATED_TOKEN_COUNT = 1024;

/** Each server ignores the options of the others. */
const SERVER_OPTIONS = {
  temperature: 0,
  stream: true,
  stream_options: { include_usage: true },
  // Reasoning is off: Ollama reads the first switch, llama.cpp the second, vLLM either.
  reasoning_effort: 'none',
  chat_template_kwargs: { enable_thinking: false },
  // llama.cpp then sends events while it reads the prompt, which takes minutes on a CPU.
  return_progress: true,
} as const;

export function createChatBody({ instructions, data, maxTokenCount }: TextRequest): ChatBody {
  return {
    max_tokens: maxTokenCount,
    messages: [
      { role: 'system', content: instructions },
      // Escaping "<" keeps chat-template control tokens in the data from being tokenised as such.
      { role: 'user', content: JSON.stringify(data).replaceAll('<', '\\u003c') },
    ],
  };
}

async function createClient({ baseUrl, apiKey }: LanguageModelConfiguration) {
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
    maxRetries: MAX_RETRY_COUNT,
    // The SDK logs a malformed event with its content, which is a user's text.
    logLevel: 'off',
  });
}

function convertRequestError(cause: unknown) {
  const isContextExceeded = /context (?:size|length|window)/i.test(String(cause));
  const code = isContextExceeded ? 'language_model_token_limit' : 'language_model_unavailable';
  return createLanguageModelError(code, `Chat completion request failed: ${String(cause)}`, { cause });
}

/** Ollama can cut a prompt to half of its window and report that only in the token count. */
function assertPromptComplete({ messages }: ChatBody, promptTokenCount: number): void {
  if (promptTokenCount < MIN_TRUNCATED_TOKEN_COUNT) return;
  const minimumCount = Math.floor(countMinimumTokens(messages.map(({ content }) => content).join(' ')));
  if (promptTokenCount >= minimumCount) return;
  throw createLanguageModelError(
    'language_model_token_limit',
    `The server truncated the prompt: prompt_tokens ${promptTokenCount} is below the minimum ${minimumCount}`,
  );
}

export async function* streamCompletion(
  configuration: LanguageModelConfiguration,
  body: ChatBody,
  callerSignal?: AbortSignal,
): AsyncGenerator<string, Omit<Completion, 'text'>> {
  const { model, timeoutMs } = configuration;
  const client = await createClient(configuration);
  const inactivity = new AbortController();
  const timer = setTimeout(() => inactivity.abort(), timeoutMs);
  const signal = AbortSignal.any([inactivity.signal, ...(callerSignal ? [callerSignal] : [])]);
  let finishReason: string | null = null;
  let promptTokenCount = 0;
  try {
    const stream = await client.chat.completions.create({ model, ...SERVER_OPTIONS, ...body }, { signal });
    for await (const { choices, usage } of stream) {
      timer.refresh();
      if (choices[0]?.delta.content) yield choices[0].delta.content;
      finishReason = choices[0]?.finish_reason ?? finishReason;
      promptTokenCount = usage?.prompt_tokens ?? promptTokenCount;
    }
    if (!finishReason) throw new Error('stream ended without finish_reason');
  } catch (error) {
    throw convertRequestError(inactivity.signal.aborted ? `no data for timeoutMs ${timeoutMs}` : error);
  } finally {
    clearTimeout(timer);
  }
  assertPromptComplete(body, promptTokenCount);
  return { isTruncated: finishReason === 'length', promptTokenCount };
}

export async function requestCompletion(
  ...parameters: Parameters<typeof streamCompletion>
): Promise<Completion> {
  const stream = streamCompletion(...parameters);
  for (let text = ''; ;) {
    const { done, value } = await stream.next();
    if (done) return { text, ...value };
    text += value;
  }
}
