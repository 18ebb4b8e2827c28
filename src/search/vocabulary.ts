import type { TimeSlicer } from '../utils/TimeSlicer';

/**
 * An inverted index of up to `SLOT_COUNT` texts in one string: `term{slots}` entries sorted by term, with one
 * character for each text that contains the term. It costs about a byte per character, needs no parsing when
 * it is loaded, and supports binary search. No term contains a brace.
 */
type Vocabulary = string;

/** Slots are the characters from `!` to `z`. */
export const FIRST_SLOT_CODE = 33;
export const SLOT_COUNT = 90;

/** Score factors: a query term that only begins a word ranks below one that is the whole word. */
export const PREFIX_MATCH = 0.6;
export const WORD_MATCH = 1;

const INSERT_BATCH_SIZE = 256;
const INSERT_FIRST_STEP = 4;
const REMOVAL_BLOCK_LENGTH = 8192;

/** Key of the entry with the slots of every term that starts with `initial`. It sorts directly after `initial`. */
export const getInitialKey = (initial: string) => `${initial}\t`;

/**
 * Offset of the first entry from `lowOffset` on whose term is not less than `term`. A small `firstStep` turns
 * the binary search into an exponential search, for a term that is expected near `lowOffset`.
 */
function findEntryOffset(vocabulary: Vocabulary, term: string, lowOffset = 0, firstStep = Infinity): number {
  let highOffset = vocabulary.length;
  for (let step = firstStep; lowOffset < highOffset; step *= 4) {
    const probeOffset = lowOffset + Math.min(step, (highOffset - lowOffset) >> 1);
    const offset = vocabulary.lastIndexOf('}', probeOffset - 1) + 1;
    if (vocabulary.slice(offset, vocabulary.indexOf('{', offset)) < term)
      lowOffset = vocabulary.indexOf('}', offset) + 1;
    else highOffset = offset;
  }
  return lowOffset;
}

export function listTerms(vocabulary: Vocabulary): string[] {
  return vocabulary.split(/\{[^}]*\}/);
}

/** A sparse array of `WORD_MATCH` or `PREFIX_MATCH` by slot index. Null when no term starts with `prefix`. */
export function findPrefixMatches(vocabulary: Vocabulary, prefix: string): number[] | null {
  let offset = findEntryOffset(vocabulary, prefix);
  if (!vocabulary.startsWith(prefix, offset)) return null;
  const matches = new Array<number>(SLOT_COUNT);
  do {
    const termEndOffset = vocabulary.indexOf('{', offset);
    const endOffset = vocabulary.indexOf('}', offset);
    const match = termEndOffset - offset === prefix.length ? WORD_MATCH : PREFIX_MATCH;
    for (let index = termEndOffset + 1; index < endOffset; index++)
      matches[vocabulary.charCodeAt(index) - FIRST_SLOT_CODE] ||= match;
    // The entry of `getInitialKey` covers the remaining terms.
    if (prefix.length === 1 && match === PREFIX_MATCH) break;
    offset = endOffset + 1;
  } while (vocabulary.startsWith(prefix, offset));
  return matches;
}

export async function insertTerms(
  vocabulary: Vocabulary,
  sortedTerms: readonly string[],
  slotsByTerm: ReadonlyMap<string, string>,
  slicer: TimeSlicer,
): Promise<Vocabulary> {
  const parts: string[] = [];
  let copiedLength = 0;
  await slicer.visitItems(sortedTerms, INSERT_BATCH_SIZE, (term) => {
    const slots = slotsByTerm.get(term) ?? '';
    if (copiedLength === vocabulary.length) return void parts.push(`${term}{${slots}}`);
    const offset = findEntryOffset(vocabulary, term, copiedLength, INSERT_FIRST_STEP);
    if (vocabulary[offset + term.length] === '{' && vocabulary.startsWith(term, offset)) {
      const endOffset = vocabulary.indexOf('}', offset);
      parts.push(`${vocabulary.slice(copiedLength, endOffset)}${slots}}`);
      copiedLength = endOffset + 1;
    } else {
      parts.push(`${vocabulary.slice(copiedLength, offset)}${term}{${slots}}`);
      copiedLength = offset;
    }
  });
  parts.push(vocabulary.slice(copiedLength));
  return parts.join('');
}

/** Also removes the terms that no other slot contains. */
export async function removeSlots(
  vocabulary: Vocabulary,
  slotIndexes: readonly number[],
  slicer: TimeSlicer,
): Promise<Vocabulary> {
  if (slotIndexes.length === 0) return vocabulary;
  const escapedSlots = slotIndexes.map((slotIndex) => `\\x${(FIRST_SLOT_CODE + slotIndex).toString(16)}`);
  const slotPattern = new RegExp(`[${escapedSlots.join('')}](?=[^{}]*\\})`, 'g');
  const blocks: string[] = [];
  for (let offset = 0; offset < vocabulary.length;) {
    const endOffset = vocabulary.indexOf('}', offset + REMOVAL_BLOCK_LENGTH) + 1 || vocabulary.length;
    const pieces = vocabulary.slice(offset, endOffset).replace(slotPattern, '').split('{}');
    // Each piece but the last ends with a term that has no slot left.
    const lastPiece = pieces.pop() ?? '';
    blocks.push(...pieces.map((piece) => piece.slice(0, piece.lastIndexOf('}') + 1)), lastPiece);
    offset = endOffset;
    await slicer.yieldIfDue();
  }
  return blocks.join('');
}
