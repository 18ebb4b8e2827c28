import { readFile } from 'node:fs/promises';
import {
  LANGUAGE_NAMES,
  markerSchema,
  scenarioSchema,
  timestampSchema,
  timeZoneSchema,
  transcriptSegmentSchema,
} from '@cuemark/domain';
import { z } from 'zod';

export const transcriptFileSchema = z.object({
  scenario: scenarioSchema.default('meeting'),
  segments: z
    .array(transcriptSegmentSchema.partial({ id: true, speaker: true }))
    .min(1)
    .transform((segments) =>
      segments.map((segment, index) => ({ id: `s${index}`, speaker: 'Speaker 1', ...segment })),
    ),
  markers: z.array(markerSchema.pick({ atMs: true, text: true })).default([]),
  recordedAt: z
    .union([timestampSchema, z.iso.datetime({ offset: true }).transform(Date.parse)])
    .default(Date.now),
  timeZone: timeZoneSchema.default('UTC'),
  notesLanguage: z.enum(Object.keys(LANGUAGE_NAMES)).optional(),
});

export async function readTranscriptFile<Content>(
  filePath: string,
  schema: z.ZodType<Content>,
  contentName = 'transcript',
): Promise<Content> {
  const result = schema.safeParse(
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath))),
  );
  if (result.success) return result.data;
  throw new Error(`Invalid ${contentName}: ${z.prettifyError({ issues: result.error.issues.slice(0, 3) })}`);
}
