import { z } from 'zod';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { removeSlots, SLOT_COUNT } from './vocabulary';
import { VocabularyBuilder } from './VocabularyBuilder';

export const indexBlockSchema = z.object({
  /** By slot index; null for a free slot. */
  noteIds: z.array(z.string().nullable()).length(SLOT_COUNT),
  /** By slot index, of the text's version. A free slot keeps it until its terms have left `vocabulary`. */
  checksums: z.array(z.number().nullable()).length(SLOT_COUNT),
  vocabulary: z.string().refine((vocabulary) => vocabulary === '' || vocabulary.endsWith('}')),
});

/** The index of one source's text in up to `SLOT_COUNT` notes. */
export type IndexBlock = z.infer<typeof indexBlockSchema>;

interface BlockAddition {
  noteId: string;
  checksum: number;
  text: string;
}

export function createBlock(): IndexBlock {
  const createSlots = () => new Array<null>(SLOT_COUNT).fill(null);
  return { noteIds: createSlots(), checksums: createSlots(), vocabulary: '' };
}

/** A copy of `block` without the terms of its free slots, and with `additions` in the first of those slots. */
export async function rebuildBlock(
  block: IndexBlock,
  additions: readonly BlockAddition[],
  slicer: TimeSlicer,
): Promise<IndexBlock> {
  const noteIds = [...block.noteIds];
  const checksums = block.checksums.map((checksum, slotIndex) => (noteIds[slotIndex] ? checksum : null));
  const staleSlotIndexes = [...checksums.keys()].filter(
    (index) => checksums[index] !== block.checksums[index],
  );
  const builder = new VocabularyBuilder(slicer);
  for (const { noteId, checksum, text } of additions) {
    const slotIndex = noteIds.indexOf(null);
    noteIds[slotIndex] = noteId;
    checksums[slotIndex] = checksum;
    await builder.addText(slotIndex, text);
  }
  const vocabulary = await builder.insertInto(await removeSlots(block.vocabulary, staleSlotIndexes, slicer));
  return { noteIds, checksums, vocabulary };
}
