import { isUnspacedText } from '@cuemark/domain';
import type { TimeSlicer } from '../utils/TimeSlicer';

/** Shorter words have too many neighbours. */
const MIN_TERM_LENGTH = 4;
const MAX_CORRECTION_COUNT = 12;
const TERM_BATCH_SIZE = 2048;
/** A number must match exactly. */
const LETTERS_PATTERN = /^[\p{L}\p{M}]+$/u;

/** Matches `term` with one character replaced, removed, inserted or swapped with the next one. */
function createEditPatternSource(term: string): string {
  const alternatives = term.split('').map((character, index) => {
    const [head, tail] = [term.slice(0, index), term.slice(index + 1)];
    return `${head}(?:.??${tail}|.${character}${tail}|${tail.charAt(0)}${character}${tail.slice(1)})`;
  });
  return `(?:${alternatives.join('|')}|${term}.)`;
}

/** The distinct terms of the index, for correcting a typo. It can contain terms that no note has any longer. */
export class TermDictionary {
  private readonly terms = new Set<string>();
  /** Each term after a line break, so that a lookup is one regular expression search. */
  private lines = '';
  private readonly correctionsByTerm = new Map<string, string[]>();

  async addTerms(terms: readonly string[], slicer: TimeSlicer): Promise<void> {
    const addedTerms = [''];
    await slicer.visitItems(terms, TERM_BATCH_SIZE, (term) => {
      if (this.terms.has(term) || term.length < MIN_TERM_LENGTH) return;
      this.terms.add(term);
      addedTerms.push(term);
    });
    this.lines += addedTerms.join('\n');
    this.correctionsByTerm.clear();
  }

  /** The terms that are one edit from `term`; when there is none, the prefixes that are. */
  findCorrections(term: string): string[] {
    if (term.length < MIN_TERM_LENGTH || !LETTERS_PATTERN.test(term) || isUnspacedText(term)) return [];
    const corrections = this.correctionsByTerm.get(term) ?? this.searchLines(term);
    this.correctionsByTerm.set(term, corrections);
    return corrections;
  }

  private searchLines(term: string): string[] {
    const source = `\\n${createEditPatternSource(term)}`;
    const lines = this.lines.match(new RegExp(`${source}.*`, 'g'))?.join('') ?? '';
    const matches = lines.match(new RegExp(`${source}$`, 'gm')) ?? lines.match(new RegExp(source, 'g')) ?? [];
    return [...new Set(matches)]
      .map((line) => line.slice(1))
      .filter((correction) => correction.length >= MIN_TERM_LENGTH)
      .slice(0, MAX_CORRECTION_COUNT);
  }
}
