import { readFile } from 'node:fs/promises';
import {
  markerSchema,
  scenarioSchema,
  timestampSchema,
  timeZoneSchema,
  transcriptSegmentSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { createAnalyzer } from '../../analysis';
import { readLanguageModelConfiguration } from '../../languageModel';

const transcriptFileSchema = z.object({
  scenario: scenarioSchema.default('meeting'),
  segments: z.array(transcriptSegmentSchema.partial({ id: true, speaker: true })).min(1),
  markers: z.array(markerSchema.pick({ atMs: true, text: true })).default([]),
  recordedAt: z
    .union([timestampSchema, z.iso.datetime({ offset: true }).transform(Date.parse)])
    .default(Date.now),
  timeZone: timeZoneSchema.default('UTC'),
});

/** Returns each kind's items under its own name, and the structured form of every kind under `content`. */
export async function processFile(filePath: string): Promise<unknown> {
  const { data, error } = transcriptFileSchema.safeParse(
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath))),
  );
  if (error) throw new Error(`Invalid transcript: ${z.prettifyError({ issues: error.issues.slice(0, 3) })}`);
  const segments = data.segments.map((segment, index) => ({
    id: `s${index}`,
    speaker: 'Speaker 1',
    ...segment,
  }));
  const analyzer = createAnalyzer({ languageModel: readLanguageModelConfiguration(process.env) });
  const { title, outputs } = await analyzer.analyzeTranscript({ ...data, segments });
  const drafts = Object.values(outputs);
  return {
    title,
    ...Object.fromEntries(drafts.map(({ kind, items }) => [kind, items])),
    ...outputs.chapters.content,
    ...outputs.decisions.content,
    ...outputs.todos.content,
    content: Object.fromEntries(drafts.map(({ kind, content }) => [kind, content])),
  };
}
