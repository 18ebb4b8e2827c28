import { z } from 'zod';
import { defineErrors, deriveId, idSchema } from '../common';
import { toStoredKey } from '../language/folding';

export const MAX_VOCABULARY_SIZE = 500;
export const MAX_TERM_LENGTH = 60;

/** A name or phrase towards which recognition is biased. */
export const termSchema = z.object({
  text: z.string().min(1).max(MAX_TERM_LENGTH),
  /** Another spelling of its sound: `Shivon` for `Siobhan`. */
  soundsLike: z.string().min(1).max(MAX_TERM_LENGTH).nullable(),
});
export type Term = z.infer<typeof termSchema>;

export const vocabularySchema = z.array(termSchema.extend({ id: idSchema })).max(MAX_VOCABULARY_SIZE);
export type Vocabulary = z.infer<typeof vocabularySchema>;

export const vocabularyChangeSchema = z.object({
  savedTerms: z.array(termSchema).max(MAX_VOCABULARY_SIZE),
  removedIds: z.array(idSchema).max(MAX_VOCABULARY_SIZE),
});
export type VocabularyChange = z.infer<typeof vocabularyChangeSchema>;

const createVocabularyError = defineErrors({
  vocabulary_full: `A vocabulary holds up to ${MAX_VOCABULARY_SIZE} words. Remove some first.`,
});

export const createTerm = (text: string): Term => ({ text, soundsLike: null });

/** Equal for spellings that differ only in case or accents, on every device. */
export const getTermId = (text: string) => deriveId('term', toStoredKey(text));

/** A saved term respells the one with its id. Throws `vocabulary_full`. */
export function applyVocabularyChange(
  vocabulary: Vocabulary,
  { savedTerms, removedIds }: VocabularyChange,
): Vocabulary {
  const termById = new Map(vocabulary.map((term) => [term.id, term]));
  for (const id of removedIds) termById.delete(id);
  for (const { text, soundsLike } of savedTerms) {
    const id = getTermId(text);
    termById.set(id, { id, text, soundsLike: soundsLike ?? termById.get(id)?.soundsLike ?? null });
  }
  if (termById.size > MAX_VOCABULARY_SIZE)
    throw createVocabularyError(
      'vocabulary_full',
      `termCount ${termById.size} exceeds ${MAX_VOCABULARY_SIZE}`,
    );
  return [...termById.values()];
}
