import { TEMPLATES, templateIdSchema } from '@cuemark/domain';
import { findClientValues } from '@cuemark/domain/src/suggestions/findClientValues';
import { z } from 'zod';
import { createLanguageModel, readLanguageModelConfiguration } from '../../engines/languageModel';
import { generateClientFields } from '../../engines/suggestions/generateClientFields';
import { readTranscriptFile, transcriptFileSchema } from '../transcriptFile';

const inputSchema = transcriptFileSchema.extend({
  templateId: templateIdSchema.default('general'),
  knownAreas: z.array(z.string()).nullish(),
  productPrices: z.array(z.coerce.number()).default([]),
});

export async function processFile(filePath: string): Promise<unknown> {
  const input = await readTranscriptFile(filePath, inputSchema);
  const { fields, usesAreas } = TEMPLATES[input.templateId];
  const configuration = readLanguageModelConfiguration(process.env);
  if (configuration) {
    const { content } = await generateClientFields(createLanguageModel(configuration), {
      ...input,
      fields: fields.client,
      usesAreas,
    });
    return { suggestions: content.values };
  }
  const knownAreas = usesAreas ? (input.knownAreas ?? []) : null;
  return { suggestions: await findClientValues({ ...input, fields: fields.client, knownAreas }) };
}
