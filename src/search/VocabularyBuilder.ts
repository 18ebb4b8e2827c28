import { extractTerms, groupBy, splitAtSpaces } from '@cuemark/domain';
import type { TimeSlicer } from '../utils/TimeSlicer';
import { FIRST_SLOT_CODE, getInitialKey, insertTerms } from './vocabulary';

/** Over an hour of transcript. */
const TEXT_BATCH_LENGTH = 72 * 1024;
const WORD_BATCH_SIZE = 256;

function mergeSlots(slots: string | undefined, addedSlots: string): string {
  if (!slots) return addedSlots;
  let mergedSlots = slots;
  for (const slot of addedSlots) if (!slots.includes(slot)) mergedSlots += slot;
  return mergedSlots;
}

/** Splits texts at spaces only, so that the tokenizer runs once per distinct word, not once per occurrence. */
export class VocabularyBuilder {
  /** Keyed by word until `replaceWordsWithTerms`. */
  private readonly slotsByKey = new Map<string, string>();
  private readonly addedSlots: string[] = [];

  constructor(private readonly slicer: TimeSlicer) {}

  /** A word gets the slot once for each batch that contains it; a repeated slot has no effect. */
  async addText(slotIndex: number, text: string): Promise<void> {
    const { slotsByKey } = this;
    const slot = String.fromCharCode(FIRST_SLOT_CODE + slotIndex);
    this.addedSlots.push(slot);
    for (let offset = 0; offset < text.length;) {
      const endOffset = text.indexOf('\n', offset + TEXT_BATCH_LENGTH) + 1 || text.length;
      for (const word of new Set(splitAtSpaces(text.slice(offset, endOffset))))
        slotsByKey.set(word, (slotsByKey.get(word) ?? '') + slot);
      offset = endOffset;
      await this.slicer.yieldIfDue();
    }
  }

  /** Call it once, after the last `addText`. */
  async insertInto(vocabulary: string): Promise<string> {
    await this.replaceWordsWithTerms();
    // Sorting the terms of each initial separately keeps every sort short.
    const termsByInitial = groupBy(this.slotsByKey.keys(), (term) => term.charAt(0));
    const sortedTerms: string[] = [];
    await this.slicer.visitItems([...termsByInitial.keys()].sort(), 1, (initial) => {
      const terms = termsByInitial.get(initial) ?? [];
      const slots = terms.map((term) => this.slotsByKey.get(term)).join('');
      const initialKey = getInitialKey(initial);
      this.slotsByKey.set(initialKey, this.addedSlots.filter((slot) => slots.includes(slot)).join(''));
      for (const term of [initialKey, ...terms].sort()) sortedTerms.push(term);
    });
    return insertTerms(vocabulary, sortedTerms, this.slotsByKey, this.slicer);
  }

  private async replaceWordsWithTerms(): Promise<void> {
    const { slotsByKey } = this;
    const slotsByExtractedTerm = new Map<string, string>();
    await this.slicer.visitItems([...slotsByKey.keys()], WORD_BATCH_SIZE, (word) => {
      const terms = extractTerms(word);
      if (terms.length === 1 && terms[0] === word) return;
      const slots = slotsByKey.get(word) ?? '';
      slotsByKey.delete(word);
      for (const term of terms)
        slotsByExtractedTerm.set(term, mergeSlots(slotsByExtractedTerm.get(term), slots));
    });
    await this.slicer.visitItems([...slotsByExtractedTerm.keys()], WORD_BATCH_SIZE, (term) =>
      slotsByKey.set(term, mergeSlots(slotsByKey.get(term), slotsByExtractedTerm.get(term) ?? '')),
    );
  }
}
