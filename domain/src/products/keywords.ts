import {
  createWordSet,
  getWordStem,
  hasNegation,
  memoizeByText,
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

export interface Keyword {
  /** The stem between delimiters, so that a string of terms can be searched with `includes`. */
  term: string;
  word: string;
}

const STOP_KEYWORD: Keyword = { term: '', word: '' };

/** All texts share the keyword of a word. */
const createKeywordReader = (prefix: string) =>
  memoizeByText((writtenWord): Keyword => {
    const word = removeClitic(writtenWord);
    return STOP_WORDS.has(word)
      ? STOP_KEYWORD
      : { term: `<${prefix}${getWordStem(word)}>`, word: prefix + word };
  });
const getKeyword = createKeywordReader('');
const getNegatedKeyword = createKeywordReader('no ');

function listKeywords(text: string): Keyword[] {
  if (!hasNegation(text)) return splitWords(text).map(getKeyword);
  return splitClauseTexts(text).flatMap((clause) =>
    splitWords(clause.text).map(clause.isNegated ? getNegatedKeyword : getKeyword),
  );
}

/**
 * The distinct terms of `text`, each with its first word: "three gardens" matches "3 garden". A negated word is a
 * term of its own, so "without a garden" matches "no garden" and not "garden".
 */
export function extractKeywords(text: string): Keyword[] {
  const terms = new Set([STOP_KEYWORD.term]);
  return listKeywords(text).filter(({ term }) => !terms.has(term) && terms.add(term));
}

/** The terms of `text` in one string, which is quicker to build than a set and a fraction of its size. */
export function joinKeywordTerms(text: string): string {
  return listKeywords(text)
    .map(({ term }) => term)
    .join('');
}
