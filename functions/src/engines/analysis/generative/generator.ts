import type { z } from 'zod';
import { createLanguageModel, type LanguageModelConfiguration } from '../../languageModel';

/** A language model with its context window divided between instructions, data and response. */
export interface JsonGenerator {
  maxDataTokenCount: number;
  generateJson<Output>(instructions: string, schema: z.ZodType<Output>, data: unknown): Promise<Output>;
}

const INSTRUCTION_TOKEN_COUNT = 600;
// The schemas bound the item count of each request, so a larger chunk would lose items.
const MAX_DATA_TOKEN_COUNT = 6000;

export function createJsonGenerator(configuration: LanguageModelConfiguration): JsonGenerator {
  const languageModel = createLanguageModel(configuration);
  const maxTokenCount = Math.min(
    MAX_DATA_TOKEN_COUNT,
    Math.floor(((configuration.contextTokenCount ?? 8192) - INSTRUCTION_TOKEN_COUNT) / 2),
  );
  return {
    maxDataTokenCount: maxTokenCount,
    generateJson: (instructions, schema, data) =>
      languageModel.generateJson({ instructions, schema, data, maxTokenCount }),
  };
}
