import { type AmountMention, findAmounts, foldText, joinCompounds, splitStems } from '@cuemark/domain';
import { containsStems } from '../retrieval/stems';

const NEGATION = "(?:\\b(?:not|no|never|without|outside|except|excluding)|n't)";
const NEGATION_PATTERN = new RegExp(`${NEGATION}\\b`);
const PRECEDING_NEGATION_PATTERN = new RegExp(
  `${NEGATION}(?: +(?:yet|been|be|looking|interested|located|currently|in|at|of|an?|the|for|i|we))* *$`,
);
const NEGATED_CLAUSE_PATTERN = new RegExp(
  `\\w*${NEGATION}\\b(?: (?:have|want|need|come with))?.*?(?=\\b(?:but|with|ha(?:ve|s)|that|which|wants?|needs?)\\b|$)`,
);
/** Function words that state a condition, although they have no stem. */
const COMPARISON_PATTERN = /\b(?:most|least|fewest|than)\b/;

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

/** The form of the scanned text, in which a name must be searched for. */
export const normalizePhrase = (text: string) => joinCompounds(foldText(text));

function splitSelectingStems(text: string): string[] {
  return splitStems(text).filter((stem) => !REQUEST_STEMS.has(stem));
}

/** Null when no row has the words of `clause`. */
function createClauseFilters<Row>(
  clause: string,
  rows: readonly Row[],
  getText: (row: Row) => string,
): Filter<Row>[] | null {
  const stems = splitSelectingStems(clause);
  const isNegated = NEGATION_PATTERN.test(clause);
  if (stems.length === 0) return isNegated ? null : [];
  const hasAlternatives = (isNegated ? /\b(?:n?or|and)\b/ : /\bor\b/).test(clause);
  const alternatives = hasAlternatives ? stems.map((stem) => [stem]) : [stems];
  const matchingRows = new Set(
    rows.filter((row) => {
      // "No parking" in a description does not offer parking.
      const text = getText(row).replace(/\b(?:no|without(?: an?)?) \S+/gi, '');
      return alternatives.some((requiredStems) => containsStems(text, requiredStems));
    }),
  );
  if (matchingRows.size === 0) return null;
  const words = clause.split(/[\s?.,!]+/).filter((word) => splitSelectingStems(word).length > 0);
  const description = `${isNegated ? 'without' : 'matching'} “${words.join(hasAlternatives ? '” or “' : ' ')}”`;
  return [{ description, test: (row) => matchingRows.has(row) !== isNegated }];
}

/**
 * Removes the recognised phrases from a question one by one. What remains shows whether the question was
 * understood as a whole: ignoring a condition would give a wrong list.
 */
export class QuestionScanner {
  private text: string;

  constructor(question: string) {
    this.text = normalizePhrase(question);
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

  findAmounts(): AmountMention[] {
    return findAmounts(this.text);
  }

  hasNegation(): boolean {
    return this.has(NEGATION_PATTERN);
  }

  getRemainingStems(): string[] {
    return splitSelectingStems(this.text);
  }

  /** The remaining words as a filter. Null when no row has them, as the question is then about something else. */
  createKeywordFilters<Row>(rows: readonly Row[], getText: (row: Row) => string): Filter<Row>[] | null {
    if (this.has(COMPARISON_PATTERN)) return null;
    const negatedClause = NEGATED_CLAUSE_PATTERN.exec(this.text)?.[0] ?? '';
    const requirements = createClauseFilters(this.text.replace(negatedClause, ' '), rows, getText);
    const exclusions = createClauseFilters(negatedClause, rows, getText);
    return requirements && exclusions && [...requirements, ...exclusions];
  }
}
