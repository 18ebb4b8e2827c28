import {
  isUnspacedText,
  memoizeByRecord,
  splitAtSpaces,
  tokenizeText,
  toSearchText,
  toTerm,
} from '@cuemark/domain';
import type { Passage } from './searchSources';

const LEADING_CONTEXT_LENGTH = 24;
const UNSPACED_CONTEXT_LENGTH = 8;
const MAX_SNIPPET_LENGTH = 160;

export interface Snippet extends Omit<Passage, 'text'> {
  parts: { text: string; isMatch: boolean }[];
}

export type TextRange = { startIndex: number; endIndex: number };

const getFoldedText = memoizeByRecord(({ text }: Passage) => toSearchText(text));

function findMatches(text: string, queryTerms: readonly string[]) {
  const ranges: TextRange[] = [];
  const matchedTerms = new Set<string>();
  const tokens = tokenizeText(text);
  tokens.forEach(({ text: tokenText, startIndex }, tokenIndex) => {
    const term = toTerm(tokenText);
    const prefixes = queryTerms.filter((queryTerm) => term.startsWith(queryTerm));
    if (prefixes.length === 0) return;
    for (const prefix of prefixes) matchedTerms.add(prefix);
    // Character pairs overlap: a match of only the first character ends where the next pair starts.
    const isPartialPair = isUnspacedText(tokenText) && !prefixes.includes(term);
    const limitIndex = isPartialPair ? (tokens[tokenIndex + 1]?.startIndex ?? Infinity) : Infinity;
    const endIndex = Math.min(startIndex + tokenText.length, limitIndex);
    const lastRange = ranges.at(-1);
    if (lastRange && startIndex <= lastRange.endIndex)
      lastRange.endIndex = Math.max(lastRange.endIndex, endIndex);
    else ranges.push({ startIndex, endIndex });
  });
  return { ranges, termCount: matchedTerms.size };
}

/** A transcript repeats its words, so each distinct piece is tokenized once per query. */
const getRangeFinder = memoizeByRecord((queryTerms: readonly string[]) => {
  const rangesByPiece = new Map<string, TextRange[]>();
  return (text: string): TextRange[] => {
    const ranges: TextRange[] = [];
    let offset = 0;
    for (const piece of splitAtSpaces(text)) {
      let pieceRanges = rangesByPiece.get(piece);
      if (!pieceRanges) rangesByPiece.set(piece, (pieceRanges = findMatches(piece, queryTerms).ranges));
      if (pieceRanges.length > 0)
        for (const { startIndex, endIndex } of pieceRanges)
          ranges.push({ startIndex: offset + startIndex, endIndex: offset + endIndex });
      offset += piece.length + 1;
    }
    return ranges;
  };
});

/** The occurrences of all `queryTerms` as adjacent words. */
export function findPhrase(passage: Passage, queryTerms: readonly string[]): TextRange[] {
  if (queryTerms.length === 0 || !queryTerms.every((term) => getFoldedText(passage).includes(term)))
    return [];
  const { text } = passage;
  const ranges = getRangeFinder(queryTerms)(text);
  if (queryTerms.length === 1) return ranges;
  const hasAllTerms = (startIndex: number, endIndex: number) =>
    findMatches(text.slice(startIndex, endIndex), queryTerms).termCount === queryTerms.length;
  const phrases: TextRange[] = [];
  /** The adjacent matches up to the current one, the latest first. */
  let run: TextRange[] = [];
  for (const range of ranges) {
    const isAdjacent = run[0] && tokenizeText(text.slice(run[0].endIndex, range.startIndex)).length === 0;
    run = [range, ...(isAdjacent ? run : [])].slice(0, queryTerms.length);
    const firstRange = run.find(({ startIndex }) => hasAllTerms(startIndex, range.endIndex));
    if (!firstRange) continue;
    phrases.push({ ...range, startIndex: firstRange.startIndex });
    run = [];
  }
  return phrases;
}

function findContextStart(text: string, matchIndex: number): number {
  if (matchIndex <= LEADING_CONTEXT_LENGTH) return 0;
  const context = text.slice(matchIndex - LEADING_CONTEXT_LENGTH, matchIndex);
  const wholeWords = /\s([^]*)/.exec(context)?.[1];
  return matchIndex - (wholeWords ?? [...context].slice(-UNSPACED_CONTEXT_LENGTH).join('')).length;
}

function splitIntoParts(text: string, ranges: readonly TextRange[]): Snippet['parts'] {
  let index = findContextStart(text, ranges[0]?.startIndex ?? 0);
  const limitIndex = index + MAX_SNIPPET_LENGTH;
  const parts = [{ text: index > 0 ? '…' : '', isMatch: false }];
  for (const { startIndex, endIndex } of ranges.filter((range) => range.startIndex < limitIndex)) {
    parts.push(
      { text: text.slice(index, startIndex), isMatch: false },
      { text: text.slice(startIndex, endIndex), isMatch: true },
    );
    index = endIndex;
  }
  parts.push({ text: text.slice(index, limitIndex), isMatch: false });
  return parts.filter((part) => part.text);
}

/** An excerpt of the earliest passage with the most query terms; adjacent terms in order break a tie. */
export function createSnippet(passages: readonly Passage[], queryTerms: readonly string[]): Snippet | null {
  const phrase = queryTerms.join(' ');
  let bestSnippet: Snippet | null = null;
  let bestScore = 0;
  for (const passage of passages) {
    if (bestScore > queryTerms.length) break;
    const foldedText = getFoldedText(passage);
    const phraseBonus = foldedText.includes(phrase) ? 0.5 : 0;
    // Substring counts are an upper bound that spares most passages the tokenizer.
    if (queryTerms.filter((term) => foldedText.includes(term)).length + phraseBonus <= bestScore) continue;
    const { text, startMs } = passage;
    const { ranges, termCount } = findMatches(text, queryTerms);
    if (termCount === 0 || termCount + phraseBonus <= bestScore) continue;
    bestScore = termCount + phraseBonus;
    bestSnippet = { startMs, parts: splitIntoParts(text, ranges) };
  }
  return bestSnippet;
}
