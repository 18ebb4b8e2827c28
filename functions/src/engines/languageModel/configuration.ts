import { MINUTE_MS } from '@cuemark/domain';
import { z } from 'zod';

export interface LanguageModelConfiguration {
  /** Root of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  baseUrl: string;
  model: string;
  apiKey: string | null;
  /** Lowers the context window that the server reports, or states it when the server reports none. */
  contextTokenCount: number | null;
  /** The longest time without data from the server. A request has no limit on its total time. */
  timeoutMs: number;
  /** The requests that one job sends at a time; 1 when absent. */
  parallelRequestCount?: number;
}

/** Node's `fetch` ends a connection that is silent for longer. */
const MAX_TIMEOUT_MS = 5 * MINUTE_MS;

const environmentSchema = z.object({
  LLM_BASE_URL: z.url({ protocol: /^https?$/ }),
  LLM_MODEL: z.string().default('default'),
  LLM_API_KEY: z.string().optional(),
  LLM_CONTEXT_TOKENS: z.coerce.number().int().min(4096).optional(),
  LLM_TIMEOUT_MS: z.coerce.number().int().positive().default(MAX_TIMEOUT_MS),
  LLM_PARALLEL_REQUESTS: z.coerce.number().int().positive().default(1),
});

/** Returns null when `LLM_BASE_URL` is unset: there is no default address. */
export function readLanguageModelConfiguration(
  environment: Record<string, string | undefined>,
): LanguageModelConfiguration | null {
  if (!environment.LLM_BASE_URL) return null;
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (error) throw new Error(`Invalid language model configuration: ${z.prettifyError(error)}`);
  return {
    baseUrl: data.LLM_BASE_URL,
    model: data.LLM_MODEL,
    apiKey: data.LLM_API_KEY ?? null,
    contextTokenCount: data.LLM_CONTEXT_TOKENS ?? null,
    timeoutMs: data.LLM_TIMEOUT_MS,
    parallelRequestCount: data.LLM_PARALLEL_REQUESTS,
  };
}
