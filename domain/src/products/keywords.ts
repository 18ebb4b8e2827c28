import {
  createWordSet,
  getWordStem,
  hasNegation,
  removeClitic,
  splitClauseTexts,
  splitWords,
} from '../language';

/** Words that state a need without being one. Unlike `FUNCTION_WORDS`, they exclude "near" and "outside". */
const STOP_WORDS = createWordSet(`
  a about also am an and any are as at be but by can could do for from has have he her his i ideally if in is
  it its least like looking me must my need needs of on or our please prefer preferably prefers really she
  should so some something that the their them they this to us very want wants was we will with would you
  lack lacking lacks neither never no nor not without`);

/**
 * The distinct terms of `text`, as a map from each stem to its first word: "three gardens" matches "3 garden".
 * A negated word is a term of its own, so "without a garden" matches "no garden" and not "garden".
 */
export function extractKeywords(text: string): Map<string, string> {
  const wordByStem = new Map<string, string>();
  for (const clause of hasNegation(text) ? splitClauseTexts(text) : [{ text, isNegated: false }]) {
    const prefix = clause.isNegated ? 'no ' : '';
    for (const word of splitWords(clause.text).map(removeClitic)) {
      if (STOP_WORDS.has(word)) continue;
      const stem = prefix + getWordStem(word);
      if (!wordByStem.has(stem)) wordByStem.set(stem, prefix + word);
    }
  }
  return wordByStem;
}
