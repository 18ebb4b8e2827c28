import { str as computeCrc32 } from 'crc-32';
import { z } from 'zod';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { removeSlots, SLOT_COUNT } from './vocabulary';
import { VocabularyBuilder } from './VocabularyBuilder';

const MAX_FINGERPRINT_LENGTH = 4096;

export const indexBlockSchema = z.object({
  /** By slot index; null for a free slot. */
  noteIds: z.array(z.string().nullable()).length(SLOT_COUNT),
  /** By slot index. A free slot keeps its fingerprint until its terms have left `vocabulary`. */
  fingerprints: z.array(z.string().nullable()).length(SLOT_COUNT),
  vocabulary: z.string().refine((vocabulary) => vocabulary === '' || vocabulary.endsWith('}')),
});

/** The index of one source's text in up to `SLOT_COUNT` notes. */
export type IndexBlock = z.infer<typeof indexBlockSchema>;

interface BlockAddition {
  noteId: string;
  fingerprint: string;
  text: string;
}

/** A short `version` is its own fingerprint: strings are compared natively, but a checksum is interpreted. */
export function getFingerprint(version: string): string {
  return version.length > MAX_FINGERPRINT_LENGTH ? `${version.length}:${computeCrc32(version)}` : version;
}

export function createBlock(): IndexBlock {
  const createSlots = () => new Array<null>(SLOT_COUNT).fill(null);
  return { noteIds: createSlots(), fingerprints: createSlots(), vocabulary: '' };
}

/** A copy of `block` without the terms of its free slots, and with `additions` in the first of those slots. */
export async function rebuildBlock(
  block: IndexBlock,
  additions: readonly BlockAddition[],
  slicer: TimeSlicer,
): Promise<IndexBlock> {
  const noteIds = [...block.noteIds];
  const fingerprints = block.fingerprints.map((fingerprint, slotIndex) =>
    noteIds[slotIndex] ? fingerprint : null,
  );
  const staleSlotIndexes = [...fingerprints.keys()].filter(
    (index) => fingerprints[index] !== block.fingerprints[index],
  );
  const builder = new VocabularyBuilder(slicer);
  for (const { noteId, fingerprint, text } of additions) {
    const slotIndex = noteIds.indexOf(null);
    noteIds[slotIndex] = noteId;
    fingerprints[slotIndex] = fingerprint;
    await builder.addText(slotIndex, text);
  }
  const vocabulary = await builder.insertInto(await removeSlots(block.vocabulary, staleSlotIndexes, slicer));
  return { noteIds, fingerprints, vocabulary };
}
