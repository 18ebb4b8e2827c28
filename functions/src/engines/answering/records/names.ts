import { type Client, memoizeByRecord, type Product, splitWords } from '@cuemark/domain';
import { isContentWord } from '../../analysis/text/words';
import type { Knowledge } from '../knowledge';
import { escapePattern } from './filters';
import type { QuestionScanner } from './QuestionScanner';

export const CLIENT_NOUN_PATTERN =
  /\b(?:clients?|customers?|buyers?|prospects?|tenants?|students?|who(?:m|se)?|any(?:one|body))\b/;
export const PRODUCT_NOUN_PATTERN =
  /\b(?:products?|propert(?:y|ies)|listings?|homes?|courses?|items?|places?|inventory|catalogue)\b/;
/** Nouns that both ask for products and restrict their type. */
export const PRODUCT_TYPE_PATTERN = /\b(?:(?:town)?house|flat|apartment|bungalow|service)s?\b/;
const GENERIC_NAME_PATTERN = /^(?:the|mrs?|ms|dr|family|ltd|inc|street|road|lane|avenue|\d+)$/;
/** "A garden" does not name Garden Flat, nor "the price" Daniel Price. */
const COMMON_NOUN_PATTERN = /\b(?:(?:an?|any|no|without) \p{Ll}+|price|budget|area|phone|company)\b/gu;
/** "Will's" and "… about May" are names, although the words are common. */
const PROPER_NOUN_PATTERN = /(?<=\w,? )\p{Lu}\p{Ll}+|\p{L}+(?=['’]s\b)/gu;

const getNameWords = memoizeByRecord(({ name }: { name: string }) =>
  splitWords(name).map((word) => word.replace(/'s$/, '')),
);

function isGeneric(word: string): boolean {
  return [GENERIC_NAME_PATTERN, CLIENT_NOUN_PATTERN, PRODUCT_NOUN_PATTERN, PRODUCT_TYPE_PATTERN].some(
    (pattern) => pattern.test(word),
  );
}

function splitWordForms(text: string): string[] {
  return splitWords(text).flatMap((word) => [word, word.replace(/'?s$/, ''), word.replace(/es$/, '')]);
}

/** The words of `question` that can name a record on their own. */
function findDistinctiveWords(question: string): Set<string> {
  const words = [
    ...splitWordForms(question.replace(COMMON_NOUN_PATTERN, ' ')).filter(isContentWord),
    ...splitWordForms(question.match(PROPER_NOUN_PATTERN)?.join(' ') ?? ''),
  ];
  return new Set(words.filter((word) => !isGeneric(word)));
}

/** The records that `question` names: "the Chens" and "Maya's" both name Maya Chen, and "Maya Chen" no other Chen. */
export function findNamedRecords<Row extends { name: string }>(
  records: readonly Row[],
  question: string,
): Row[] {
  const questionWords = new Set(splitWordForms(question));
  const distinctiveWords = findDistinctiveWords(question);
  const candidates = records.flatMap((record) => {
    const nameWords = getNameWords(record);
    const words = nameWords.filter((word) => questionWords.has(word));
    const isComplete = words.length > 1 && words.length === nameWords.length;
    const score = words.filter((word) => word !== 'the').length + Number(isComplete);
    return isComplete || words.some((word) => distinctiveWords.has(word)) ? [{ record, words, score }] : [];
  });
  const bestScore = candidates.reduce((maximum, { score }) => Math.max(maximum, score), 0);
  const bestWords = new Set(candidates.flatMap(({ words, score }) => (score === bestScore ? words : [])));
  const isOtherName = (word: string) => distinctiveWords.has(word) && !bestWords.has(word);
  return candidates
    .filter(({ words, score }) => score === bestScore || (score > 1 && words.some(isOtherName)))
    .map(({ record }) => record);
}

/** The clients or products that the question names, or else the client in focus. */
export function findSubjects(
  { clients, products, focus }: Knowledge,
  question: string,
): (Client | Product)[] {
  const records = findNamedRecords([...clients, ...products], question);
  return records.length === 0 && focus?.kind === 'client' ? clients : records;
}

export function consumeNames(scanner: QuestionScanner, records: readonly { name: string }[]): void {
  const words = [...new Set(records.flatMap(getNameWords))].map(escapePattern);
  scanner.consume(
    new RegExp(
      `(?<![\\p{L}\\p{N}])(?:${[...words, 'mrs?|ms|dr|family'].join('|')})(?:'?s|es)?(?![\\p{L}\\p{N}])`,
      'u',
    ),
  );
}
