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

interface Keyword {
  term: string;
  hash: number;
  word: string;
}

/** Keeps `hash` in the range of unboxed integers. */
const HASH_MODULUS = 2 ** 24;

function createKeyword(term: string, word: string): Keyword {
  let hash = 0;
  for (let index = 0; index < term.length; index++)
    hash = (31 * hash + term.charCodeAt(index)) % HASH_MODULUS;
  return { term, hash, word };
}

const STOP_KEYWORD = createKeyword('', '');

/** All texts share the keyword of a word. */
const createKeywordReader = (prefix: string) =>
  memoizeByText((writtenWord) => {
    const word = removeClitic(writtenWord);
    return STOP_WORDS.has(word) ? STOP_KEYWORD : createKeyword(prefix + getWordStem(word), prefix + word);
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

/** Tests whether `text` has a keyword's term. Its arrays take a fraction of a set's memory, and are as fast. */
export function createKeywordPredicate(text: string): (keyword: Keyword) => boolean {
  const keywords = listKeywords(text);
  const hashes = keywords.map(({ hash }) => hash);
  return ({ hash, term }) => {
    let index = hashes.indexOf(hash);
    while (index !== -1 && keywords[index]?.term !== term) index = hashes.indexOf(hash, index + 1);
    return index !== -1;
  };
}
