import type { Note } from '@cuemark/domain';
import { z } from 'zod';
import { logError } from '../utils/logError';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { Passage, SearchSource } from './searchSources';
import { findPrefixMatches, removeSlots, SLOT_COUNT, WORD_MATCH } from './vocabulary';
import { VocabularyBuilder } from './VocabularyBuilder';

/** A query term that only begins a word ranks below one that is the whole word. */
const PREFIX_MATCH_FACTOR = 0.6;
/** Files that are read while an earlier one is tokenized. */
const READ_AHEAD_COUNT = 3;

export const indexBlockSchema = z.object({
  /** By slot index; null for a free slot. */
  noteIds: z.array(z.string().nullable()).max(SLOT_COUNT),
  /** By source name. */
  fields: z.record(
    z.string(),
    z.object({
      /** By slot index; null for a slot that `vocabulary` does not contain. */
      versions: z.array(z.number().nullable()),
      vocabulary: z.string().refine((vocabulary) => vocabulary === '' || vocabulary.endsWith('}')),
    }),
  ),
});

/** The index of up to `SLOT_COUNT` notes. */
export type IndexBlock = z.infer<typeof indexBlockSchema>;

/** Without `note`, the slot is freed. */
interface SlotUpdate {
  slotIndex: number;
  note: Note | undefined;
}

async function readPassagesOrNull(source: SearchSource, note: Note): Promise<Passage[] | null> {
  try {
    return await source.readPassages(note);
  } catch (error) {
    logError(`Indexing the ${source.name} of note ${note.id}`, error);
    return null;
  }
}

async function updateField(
  block: IndexBlock,
  source: SearchSource,
  updates: readonly SlotUpdate[],
  slicer: TimeSlicer,
): Promise<boolean> {
  const field = block.fields[source.name];
  const versions = block.noteIds.map((_, slotIndex) => field?.versions[slotIndex] ?? null);
  const staleSlotIndexes: number[] = [];
  const additions: { slotIndex: number; note: Note; version: number }[] = [];
  for (const { slotIndex, note } of updates) {
    const version = note ? source.getVersion(note) : null;
    if (version === versions[slotIndex]) continue;
    if (versions[slotIndex] !== null) staleSlotIndexes.push(slotIndex);
    if (note && version !== null) additions.push({ slotIndex, note, version });
    versions[slotIndex] = null;
  }
  if (staleSlotIndexes.length === 0 && additions.length === 0) return false;

  const builder = new VocabularyBuilder(slicer);
  const reads: Promise<Passage[] | null>[] = [];
  for (const [index, { slotIndex, version }] of additions.entries()) {
    for (const { note } of additions.slice(index + reads.length, index + 1 + READ_AHEAD_COUNT))
      reads.push(readPassagesOrNull(source, note));
    const passages = await reads.shift();
    if (!passages) continue;
    await builder.addPassages(slotIndex, passages);
    versions[slotIndex] = version;
  }
  const vocabulary = await builder.insertInto(
    await removeSlots(field?.vocabulary ?? '', staleSlotIndexes, slicer),
  );
  block.fields[source.name] = { versions, vocabulary };
  return true;
}

/** Reads only the texts whose version differs from the indexed one. Resolves to whether `block` changed. */
export async function updateBlock(
  block: IndexBlock,
  sources: readonly SearchSource[],
  updates: readonly SlotUpdate[],
  slicer: TimeSlicer,
): Promise<boolean> {
  const removals = updates.filter(({ note }) => !note);
  let hasChanged = removals.length > 0;
  for (const source of sources) {
    if (await updateField(block, source, updates, slicer)) hasChanged = true;
    await slicer.yieldIfDue();
  }
  for (const { slotIndex } of removals) block.noteIds[slotIndex] = null;
  return hasChanged;
}

/** Gives `noteId` the first free slot of `blocks`, and appends a block when all are full. */
export function allocateSlot(blocks: IndexBlock[], noteId: string): void {
  const block = blocks.find(({ noteIds }) => noteIds.length < SLOT_COUNT || noteIds.includes(null));
  if (!block) blocks.push({ noteIds: [noteId], fields: {} });
  else if (block.noteIds.includes(null)) block.noteIds[block.noteIds.indexOf(null)] = noteId;
  else block.noteIds.push(noteId);
}

function scoreTerm(block: IndexBlock, sources: readonly SearchSource[], queryTerm: string): number[] {
  const scores = new Array<number>(block.noteIds.length).fill(0);
  for (const { name, weight } of sources) {
    findPrefixMatches(block.fields[name]?.vocabulary ?? '', queryTerm)?.forEach((match, slotIndex) => {
      if (match === 0) return;
      scores[slotIndex] =
        (scores[slotIndex] ?? 0) + weight * (match === WORD_MATCH ? 1 : PREFIX_MATCH_FACTOR);
    });
  }
  return scores;
}

/** The score by note id of each note that has every one of `queryTerms` in some source. */
export function scoreNotes(
  blocks: readonly IndexBlock[],
  sources: readonly SearchSource[],
  [firstTerm, ...otherTerms]: readonly string[],
): Map<string, number> {
  const scoreByNoteId = new Map<string, number>();
  if (firstTerm === undefined) return scoreByNoteId;
  for (const block of blocks) {
    let scores = scoreTerm(block, sources, firstTerm);
    for (const queryTerm of otherTerms) {
      if (!scores.some(Boolean)) break;
      const termScores = scoreTerm(block, sources, queryTerm);
      scores = scores.map((score, slotIndex) => {
        const termScore = termScores[slotIndex];
        return score && termScore ? score + termScore : 0;
      });
    }
    scores.forEach((score, slotIndex) => {
      const noteId = block.noteIds[slotIndex];
      if (score > 0 && noteId) scoreByNoteId.set(noteId, score);
    });
  }
  return scoreByNoteId;
}
