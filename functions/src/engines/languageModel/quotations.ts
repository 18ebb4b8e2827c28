import { foldText, type TranscriptSegment } from '@cuemark/domain';
import searchApproximately from 'approx-string-match';
import type { TranscriptLine } from './transcriptLines';

/** What a model gives as evidence: line numbers, and words copied from those lines. */
export interface LineCitation {
  lines: readonly number[];
  quote: string;
}

export interface Quotation {
  /** The line and the segment in which the quoted words begin. */
  line: TranscriptLine;
  segment: TranscriptSegment;
  /** Every segment that they extend over. */
  segments: TranscriptSegment[];
}

/** Shorter words, such as "Yes", occur anywhere, so they count only beside a cited line. */
const MIN_DISTINCT_BYTE_COUNT = 12;
/** The share of a quotation's characters that can differ. A chance match is rarer in the few cited lines. */
const MAX_ERROR_SHARE = 1 / 4;
const MAX_CITED_ERROR_SHARE = 1 / 3;
const MIN_INEXACT_BYTE_COUNT = 8;
/** An acknowledgement, or a line's number and speaker. */
const LINE_NOTATION_PATTERN = /\(S(?:PK)?\d+:[^)]*\)|(?:\b\d+ )?\bS(?:PK)?\d+:/g;

const toSearchKey = (text: string) => foldText(text).replace(/[^\p{L}\p{M}\p{N}]+/gu, '');

/**
 * Returns a function that finds a quotation in `lines`, nearest to its cited lines, or null. It ignores case,
 * spacing and punctuation, and tolerates a few changed characters, an ellipsis and wrong line numbers.
 */
export function createQuotationLocator(lines: readonly TranscriptLine[]) {
  let key = '';
  const ranges = lines.flatMap((line) =>
    line.parts.map(({ segment, text }) => {
      const start = key.length;
      key += toSearchKey(text);
      return { line, segment, start, end: key.length };
    }),
  );

  function searchCitedLines(words: string, citedNumbers: readonly number[]) {
    if (Buffer.byteLength(words) < MIN_INEXACT_BYTE_COUNT) return [];
    return citedNumbers.flatMap((number) => {
      const lineRanges = ranges.filter(({ line }) => line.number === number);
      const offset = lineRanges[0]?.start ?? 0;
      const lineKey = key.slice(offset, lineRanges.at(-1)?.end ?? 0);
      return searchApproximately(lineKey, words, Math.floor(words.length * MAX_CITED_ERROR_SHARE)).map(
        ({ start, end, errors }) => ({ start: offset + start, end: offset + end, errors }),
      );
    });
  }

  function locateWords(words: string, citedNumbers: readonly number[]): Quotation | null {
    const isDistinct = Buffer.byteLength(words) >= MIN_DISTINCT_BYTE_COUNT;
    const matches = searchApproximately(
      key,
      words,
      isDistinct ? Math.floor(words.length * MAX_ERROR_SHARE) : 0,
    );
    const getDistance = ({ line }: Quotation) =>
      Math.min(Number.MAX_SAFE_INTEGER, ...citedNumbers.map((number) => Math.abs(number - line.number)));
    const [nearest] = (matches.length > 0 ? matches : searchCitedLines(words, citedNumbers))
      .flatMap(({ start, end, errors }) => {
        // An inexact match can begin in the last characters of the segment before the quoted one.
        const quotedRanges = ranges.filter(
          (range) =>
            Math.min(end, range.end) - Math.max(start, range.start) >
            Math.min(errors, (range.end - range.start) / 2),
        );
        const [first] = quotedRanges;
        const segments = quotedRanges.map(({ segment }) => segment);
        return first ? { line: first.line, segment: first.segment, segments } : [];
      })
      .sort((left, right) => getDistance(left) - getDistance(right));
    return nearest && (isDistinct || getDistance(nearest) <= 1) ? nearest : null;
  }

  return function locateQuotation({ lines: citedNumbers, quote }: LineCitation): Quotation | null {
    const passages = quote
      .replace(LINE_NOTATION_PATTERN, '')
      .split(/\.{3}|…/)
      .map(toSearchKey);
    const candidates = new Set([
      passages.join(''),
      ...passages.sort((left, right) => right.length - left.length),
    ]);
    for (const words of candidates) {
      const quotation = words ? locateWords(words, citedNumbers) : null;
      if (quotation) return quotation;
    }
    return null;
  };
}
