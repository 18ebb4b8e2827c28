import { type Client, memoizeByRecord, type Product } from '@cuemark/domain';
import { isContentWord, splitWords } from '../../analysis/text/words';
import type { Knowledge } from '../knowledge';
import { escapePattern } from './filters';
import type { QuestionScanner } from './QuestionScanner';

export const CLIENT_NOUN_PATTERN =
  /\b(?:clients?|customers?|buyers?|prospects?|tenants?|students?|who(?:m|se)?|any(?:one|body))\b/;
export const PRODUCT_NOUN_PATTERN =
  /\b(?:products?|propert(?:y|ies)|listings?|homes?|courses?|items?|places?|inventory|catalogue)\b/;
/** Nouns that both ask for products and restrict their type. */
export const PRODUCT_TYPE_PATTERN = /\b(?:(?:town)?house|flat|apartment|bungalow|service)s?\b/;
const GENERIC_NAME_PATTERN = /^(?:mrs?|ms|dr|family|ltd|inc|street|road|lane|avenue)$/;

const getNameWords = memoizeByRecord(({ name }: { name: string }) =>
  splitWords(name).map((word) => word.replace(/'s$/, '')),
);

function isDistinctive(word: string): boolean {
  const patterns = [
    GENERIC_NAME_PATTERN,
    CLIENT_NOUN_PATTERN,
    PRODUCT_NOUN_PATTERN,
    PRODUCT_TYPE_PATTERN,
    /^\d+$/,
  ];
  return isContentWord(word) && !patterns.some((pattern) => pattern.test(word));
}

/** The records that share the most name words with `question`: "the Chens" and "Maya's" both name Maya Chen. */
export function findNamedRecords<Row extends { name: string }>(
  records: readonly Row[],
  question: string,
): Row[] {
  const questionWords = new Set(
    splitWords(question).flatMap((word) => [word, word.replace(/'?s$/, ''), word.replace(/es$/, '')]),
  );
  const scores = records.map((record) => {
    const nameWords = getNameWords(record);
    const words = nameWords.filter((word) => questionWords.has(word));
    const isComplete = words.length > 1 && words.length === nameWords.length;
    return isComplete || words.some(isDistinctive)
      ? words.filter((word) => word !== 'the').length + Number(isComplete)
      : 0;
  });
  const bestScore = scores.reduce((left, right) => Math.max(left, right), 1);
  return records.filter((_, index) => scores[index] === bestScore);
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
