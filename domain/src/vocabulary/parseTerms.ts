import { AppError } from '../common';
import { toStoredKey } from '../language/folding';
import { createTerm, MAX_TERM_LENGTH, MAX_VOCABULARY_SIZE, type Term } from './vocabulary';

/** A comment, or Excel's separator declaration. */
const IGNORED_LINE_PATTERN = /^\s*(?:#|"?sep=."?\s*$)/;
const LIST_MARKER_PATTERN = /^(?:[-*•–]|\d+[.)])\s/;
const QUOTES_PATTERN = /^["“”'‘]+|["“”'’]+$/g;

/** Reads a typed, pasted or saved list. A line break, comma, semicolon, tab or bar ends a term. */
export function parseTerms(list: string): Term[] {
  const termByKey = new Map<string, Term>();
  for (const [lineIndex, line] of list.split(/\r\n|[\r\n\u2028]/).entries()) {
    if (IGNORED_LINE_PATTERN.test(line)) continue;
    for (const cell of line.normalize().split(/[,;\t|，、]/)) {
      const text = cell
        .replace(/\s+/g, ' ')
        .trim()
        .replace(LIST_MARKER_PATTERN, '')
        .replace(QUOTES_PATTERN, '')
        .trim();
      if (!/\p{L}/u.test(text) || termByKey.has(toStoredKey(text))) continue;
      if (text.length > MAX_TERM_LENGTH)
        throw new AppError(
          'term_too_long',
          `Line ${lineIndex + 1} has a term of ${text.length} characters; the limit is ${MAX_TERM_LENGTH}`,
          `Use at most ${MAX_TERM_LENGTH} characters for each name`,
        );
      termByKey.set(toStoredKey(text), createTerm(text));
      if (termByKey.size > MAX_VOCABULARY_SIZE)
        throw new AppError(
          'vocabulary_full',
          `Line ${lineIndex + 1} exceeds the limit of ${MAX_VOCABULARY_SIZE} terms`,
          `Add at most ${MAX_VOCABULARY_SIZE} names`,
        );
    }
  }
  return [...termByKey.values()];
}
