import { foldText } from '@cuemark/domain';
import { containsStems, splitStems } from '../retrieval/stems';

const NEGATION = "(?:\\b(?:not|no|never|without|outside|except|excluding)|n't)";
const NEGATION_PATTERN = new RegExp(`${NEGATION}\\b`);
const PRECEDING_NEGATION_PATTERN = new RegExp(
  `${NEGATION}(?: +(?:yet|been|be|in|at|of|an?|the|for|i|we))* *$`,
);

/** Words of a request that select no records. */
const REQUEST_STEMS = new Set(
  splitStems(`alright ask come count currently exist find get give got hello hey hi interested know like list look
  moment name need ok okay overall people person prefer right see show tell thanks thing total want whole`),
);

/** A condition that the question puts on a list. */
export interface Filter<Row> {
  /** Completes "3 clients …". */
  description: string;
  test(row: Row): boolean;
}

/**
 * Removes the recognised phrases from a question one by one. What remains shows whether the question was
 * understood as a whole: ignoring a condition would give a wrong list.
 */
export class QuestionScanner {
  private text: string;

  constructor(question: string) {
    this.text = foldText(question).replaceAll('’', "'");
  }

  has(pattern: RegExp): boolean {
    return pattern.test(this.text);
  }

  consume(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.text);
    this.text = this.text.replace(new RegExp(pattern, `${pattern.flags}g`), ' ');
    return match;
  }

  /** Consumes the first match of `pattern` that `parse` accepts. */
  consumeValue<Value>(pattern: RegExp, parse: (match: RegExpExecArray) => Value | null): Value | null {
    for (const match of this.text.matchAll(new RegExp(pattern, `${pattern.flags}g`))) {
      const value = parse(match);
      if (value === null) continue;
      this.text = `${this.text.slice(0, match.index)} ${this.text.slice(match.index + match[0].length)}`;
      return value;
    }
    return null;
  }

  /** Like `consumeValue`, but a negation directly before the phrase inverts the filter. Gives no filter or one. */
  consumeFilter<Row>(pattern: RegExp, parse: (match: RegExpExecArray) => Filter<Row> | null): Filter<Row>[] {
    let matchIndex = 0;
    const filter = this.consumeValue(pattern, (match) => {
      matchIndex = match.index;
      return parse(match);
    });
    if (!filter) return [];
    const prefix = this.text.slice(0, matchIndex);
    if (!PRECEDING_NEGATION_PATTERN.test(prefix)) return [filter];
    this.text =
      prefix.replace(/\w+(?=n't)/g, ' ').replace(PRECEDING_NEGATION_PATTERN, ' ') +
      this.text.slice(matchIndex);
    return [{ description: `not ${filter.description}`, test: (row) => !filter.test(row) }];
  }

  hasNegation(): boolean {
    return this.has(NEGATION_PATTERN);
  }

  getRemainingStems(): string[] {
    return splitStems(this.text).filter((stem) => !REQUEST_STEMS.has(stem));
  }

  /** The remaining words as a filter. Null when no row has them, as the question is then about something else. */
  createKeywordFilters<Row>(rows: readonly Row[], getText: (row: Row) => string): Filter<Row>[] | null {
    const stems = this.getRemainingStems();
    const isNegated = this.hasNegation();
    if (stems.length === 0) return isNegated ? null : [];
    const alternatives = this.has(/\bor\b/) ? stems.map((stem) => [stem]) : [stems];
    const matchingRows = new Set(
      rows.filter((row) => {
        // "No parking" in a description does not offer parking.
        const text = getText(row).replace(/\b(?:no|without(?: an?)?) \S+/gi, '');
        return alternatives.some((requiredStems) => containsStems(text, requiredStems));
      }),
    );
    if (matchingRows.size === 0) return null;
    const words = this.text
      .split(/[\s?.,!]+/)
      .filter((word) => splitStems(word).some((stem) => stems.includes(stem)));
    const description = `${isNegated ? 'without' : 'matching'} “${words.join(alternatives.length > 1 ? '” or “' : ' ')}”`;
    return [{ description, test: (row) => matchingRows.has(row) !== isNegated }];
  }
}
