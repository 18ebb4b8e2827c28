import {
  aiOutputSchema,
  findSpeakerLabel,
  groupBy,
  type Note,
  noteSchema,
  transcriptSegmentSchema,
} from '@cuemark/domain';
import { z } from 'zod';
import { describeResults, getShortId, parseNoteEntryName } from '../account';
import { createArchiveError, type ZipEntry, type ZipReader } from '../archive';
import { storeRestoredResults } from '../processing';
import { mapInSlices } from '../utils/mapInSlices';
import { readJsonEntry } from './readJsonEntry';
import type { RestoreContext, RestoreStep } from './restoreContext';

const MAX_NOTE_JSON_BYTES = 32 * 1024 * 1024;

const noteJsonSchema = z.object({
  note: noteSchema.pick({ id: true, speakerNames: true, suggestedTitle: true }),
  /** Corrected, with display names. */
  segments: z.array(z.unknown()).nullish(),
  /** Absent in an export of release 1.0. */
  originalSegments: z.array(z.unknown()).nullish(),
  outputs: z.array(z.unknown()),
  /** As generated. Absent in an export of release 1.0, whose `outputs` are. */
  originalOutputs: z.array(z.unknown()).optional(),
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { data, error } = schema.safeParse(value);
  if (error) throw createArchiveError('archive_damaged', 'A note.json fails its schema', { cause: error });
  return data;
}

async function readNoteJson(reader: ZipReader, entry: ZipEntry) {
  if (entry.sizeBytes > MAX_NOTE_JSON_BYTES)
    throw createArchiveError(
      'archive_damaged',
      `sizeBytes ${entry.sizeBytes} exceeds ${MAX_NOTE_JSON_BYTES}`,
    );
  const fields: Record<string, unknown> = {};
  await readJsonEntry(reader, entry, (value, key = '') => {
    if (Object.hasOwn(noteJsonSchema.shape, key)) fields[key] = value;
  });
  return parseValue(noteJsonSchema, fields);
}

async function restoreResults(context: RestoreContext, reader: ZipReader, entry: ZipEntry, { id }: Note) {
  const {
    note,
    segments,
    originalSegments,
    outputs,
    originalOutputs = outputs,
  } = await readNoteJson(reader, entry);
  const restoredSegments = await mapInSlices(originalSegments ?? segments ?? [], (value) => {
    const segment = parseValue(transcriptSegmentSchema, value);
    return originalSegments
      ? segment
      : { ...segment, speaker: findSpeakerLabel(segment.speaker, note.speakerNames) };
  });
  if (note.id !== (context.exportedIdById.get(id) ?? id) || restoredSegments.length === 0) return false;
  await storeRestoredResults(context.noteResults, {
    noteId: id,
    suggestedTitle: note.suggestedTitle,
    segments: restoredSegments,
    outputs: originalOutputs.flatMap((output) => aiOutputSchema.safeParse(output).data ?? []),
  });
  return true;
}

/** One step for each private note without a transcript. */
export function planResultSteps(
  context: RestoreContext,
  reader: ZipReader,
  entries: readonly ZipEntry[],
): RestoreStep[] {
  const { database, noteResults, exportedIdById } = context;
  const entriesByShortId = groupBy(entries, ({ name }) => parseNoteEntryName(name));
  return database
    .getTable('notes')
    .findBy('orgId', null)
    .filter(
      ({ id, status }) => ['local', 'failed'].includes(status) && noteResults.getTranscriptVersion(id) === 0,
    )
    .flatMap((note) =>
      (entriesByShortId.get(getShortId(exportedIdById.get(note.id) ?? note.id)) ?? []).map((entry) => ({
        entry,
        getTitle: () => describeResults(note),
        restoreEntry: () => restoreResults(context, reader, entry, note),
      })),
    );
}
