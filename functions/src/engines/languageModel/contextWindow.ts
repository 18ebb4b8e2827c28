import { SECOND_MS } from '@cuemark/domain';
import { z } from 'zod';
import type { LanguageModelConfiguration } from './configuration';
import { createLanguageModelError } from './languageModelError';

const DEFAULT_CONTEXT_TOKEN_COUNT = 8192;
/** Ollama reports the window of a loaded model only. This is its smallest default. */
const OLLAMA_CONTEXT_TOKEN_COUNT = 4096;
const MAX_PROBE_TIMEOUT_MS = 60 * SECOND_MS;

const countSchema = z.int().positive();

/** Where llama.cpp, vLLM and Ollama report the window, relative to the API root. */
function createProbes(model: string): Record<string, z.ZodType<number | undefined>> {
  return {
    '../props': z
      .object({ default_generation_settings: z.object({ n_ctx: countSchema }) })
      .transform((properties) => properties.default_generation_settings.n_ctx),
    models: z
      .object({ data: z.array(z.object({ id: z.string(), max_model_len: countSchema.nullish() })) })
      .transform(({ data }) => (data.find(({ id }) => id === model) ?? data[0])?.max_model_len ?? undefined),
    '../api/ps': z
      .object({ models: z.array(z.object({ name: z.string(), context_length: countSchema.optional() })) })
      .transform(
        ({ models }) =>
          models.find(({ name }) => [model, `${model}:latest`].includes(name))?.context_length ?? 0,
      ),
  };
}

/** Null unless the server has a JSON document at `path`. */
async function fetchJson({ baseUrl, apiKey, timeoutMs }: LanguageModelConfiguration, path: string) {
  const url = new URL(path, baseUrl.replace(/\/?$/, '/'));
  const options: RequestInit = {
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    redirect: 'manual',
    signal: AbortSignal.timeout(Math.min(timeoutMs, MAX_PROBE_TIMEOUT_MS)),
  };
  try {
    // A request fails when the server closes the idle connection that it reuses.
    const response = await fetch(url, options).catch(() => fetch(url, options));
    const body = await response.text();
    const isJson = response.ok && response.headers.get('Content-Type')?.includes('json');
    return isJson ? (JSON.parse(body) as unknown) : null;
  } catch (cause) {
    const message = `GET ${url.pathname} failed: ${String(cause)}`;
    throw createLanguageModelError('language_model_unavailable', message, { cause });
  }
}

export async function readContextTokenCount(configuration: LanguageModelConfiguration): Promise<number> {
  const configuredCount = configuration.contextTokenCount;
  for (const [path, schema] of Object.entries(createProbes(configuration.model))) {
    const { data: reportedCount } = schema.safeParse(await fetchJson(configuration, path));
    if (reportedCount === 0) return configuredCount ?? OLLAMA_CONTEXT_TOKEN_COUNT;
    if (reportedCount) return Math.min(reportedCount, configuredCount ?? Infinity);
  }
  return configuredCount ?? DEFAULT_CONTEXT_TOKEN_COUNT;
}
