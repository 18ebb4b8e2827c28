import { stemmer } from 'stemmer';
import { normalizeText } from '../common';

/** Function words, and the verbs with which people state a need. */
const STOP_WORDS = new Set(
  `a about also am an and any are as at be but by can could d do for from has have he her his i ideally if in is
  it its least like ll looking m me must my need needs of on or our please prefer preferably prefers re really s
  she should so some something t that the their them they this to us ve very want wants was we will with would
  you`.split(/\s+/),
);
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const MAX_CACHED_STEM_COUNT = 50_000;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** Kana and Han, which are written without spaces. */
const UNSPACED_RUN_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]+/g;

const stemByWord = new Map<string, string>();

/** `word` must be normalised. */
export function getWordStem(word: string): string {
  let stem = stemByWord.get(word);
  if (stem === undefined) {
    stem = NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word)) : stemmer(word);
    if (stemByWord.size >= MAX_CACHED_STEM_COUNT) stemByWord.clear();
    stemByWord.set(word, stem);
  }
  return stem;
}

function splitIntoBigrams(run: string): string {
  const bigrams = Array.from({ length: Math.max(1, run.length - 1) }, (_, index) =>
    run.slice(index, index + 2),
  );
  return ` ${bigrams.join(' ')} `;
}

/** The distinct terms of `text`, as a map from each stem to its first word: "three gardens" matches "3 garden". */
export function extractKeywords(text: string): Map<string, string> {
  const wordByStem = new Map<string, string>();
  const words = normalizeText(text).replace(UNSPACED_RUN_PATTERN, splitIntoBigrams).match(WORD_PATTERN);
  for (const word of words ?? []) {
    if (STOP_WORDS.has(word)) continue;
    const stem = getWordStem(word);
    if (!wordByStem.has(stem)) wordByStem.set(stem, word);
  }
  return wordByStem;
}
