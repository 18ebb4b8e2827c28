import { z } from 'zod';
import { clientValueSchema } from '../clients';
import { deriveId, idSchema } from '../common';
import type { FieldSpec } from '../fields';

type SegmentTexts = readonly { text: string }[];

/** What a workspace records about a client, besides the standard fields. */
export interface ClientForm {
  fields: readonly FieldSpec[];
  usesAreas: boolean;
}

/** A language model's values for the linked client. They come from the note alone, so its readers may read them. */
export const clientFieldsContentSchema = z.object({
  sourceKey: idSchema,
  values: z.array(clientValueSchema),
});

export const joinSegmentTexts = (segments: SegmentTexts) =>
  segments
    .map(({ text }) => text.trim())
    .filter(Boolean)
    .join(' ');

/** Changes with the transcript's words and with the fields, which makes the values out of date. */
export function getClientFieldsSourceKey({ fields, usesAreas }: ClientForm, segments: SegmentTexts): string {
  const definitions = fields.map(({ key, type, options }) => JSON.stringify([key, type, options])).sort();
  return deriveId(String(usesAreas), ...definitions, joinSegmentTexts(segments));
}
