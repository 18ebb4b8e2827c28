import { removeEndPunctuation } from './formatting';
import { createParser } from './parser';
import { tagTokens, type Token } from './tokens';
import { getWordClasses } from './wordClasses';
import { isContentWord } from './words';

/** `complete` parses as a statement, `partial` only begins with one, and `fragment` does neither. */
export type Syntax = 'complete' | 'partial' | 'fragment';

export interface Clause {
  text: string;
  /** The conjunctions and discourse markers between the previous clause and `text`. */
  leadIn: string;
  tokens: Token[];
  syntax: Syntax;
}

const MIN_TOKEN_COUNT = 3;
const MAX_PREFERRED_TOKEN_COUNT = 22;
const MAX_QUALIFIER_TOKEN_COUNT = 7;
const EXCESS_TOKEN_COST = 0.4;
const SPLIT_COST = 1.5;
const SYNTAX_WEIGHTS: Record<Syntax, number> = { complete: 1, partial: 0.3, fragment: 0 };
const LEAD_IN = /^(?:and|but|so|then|okay|ok|oh|yeah|well)$/;
const CLAUSE_START =
  /^(?:(?:i|we|you|it|he|she|they|let|because|which|remind)\b|(?:there|that) (?:is|are|was|will|would)\b|(?:can|could|will|would|do|did|should|shall) (?:you|we)$)/;
const SIGN_OFF = /^(?:thanks |no \w+[^s]s$)/;
const UNPUNCTUATED_START =
  /^(?:i|we|you|it|he|she|they|there|that|let|the|my|our|many|most|remind|please|can|could)$/;
/** What follows may be conditional, hypothetical, reported or negated, so it cannot stand alone. */
const SCOPE_OPERATOR = new RegExp(
  String.raw`\b(?:${[
    'if|unless|when|whether|once|assuming|provided|providing|in case|as (?:long|soon) as|^until',
    'suppose|imagine|maybe|perhaps|either|hope|wish|(?:scenario|situation) where',
    String.raw`(?:option|alternative|worry|fear|risk)(?: \w+)? is (?:that|we)`,
    'says?|said|claims|claimed|thought|doubt',
    '(?:not|never) (?:think|believe|true|promised?|agreed?)',
  ].join('|')})\b`,
);
/** These words introduce the clause after them: "Decision: we close on Mondays". */
const CLAUSE_LABEL = /(?:^agreed|^(?:final )?decision(?: made)?|\bwe (?:have )?(?:decided|agreed))$/;
/** "We agreed that Tom pays half and we pay the rest" is one decision. */
const AGREED_TERMS = /\b(?:agreed|decided) (?:that|is)\b/;
const COMPLEMENT_TAKER =
  /^(?:sure|true|case|that|because|or|is|was|not|what|how|where|why|which|as|than|before|after|until|since|while|although|though|do|did|can|could|should|shall|will|would|are|have)$/;

function classifySyntax(parsedCount: number, tokenCount: number): Syntax {
  if (parsedCount === tokenCount) return 'complete';
  return parsedCount >= MIN_TOKEN_COUNT ? 'partial' : 'fragment';
}

/** A short phrase without a subject is the topic, addressee or condition of the next clause: "Failing that, …". */
function isQualifier(tokens: Token[]): boolean {
  return (
    tokens.length <= MAX_QUALIFIER_TOKEN_COUNT &&
    tokens.some(({ word }) => isContentWord(word)) &&
    !tokens.some(({ word }) => /^(?:i|we|you|it)$/.test(word))
  );
}

function isSplitAllowed(tokens: Token[], index: number, isPunctuated: boolean): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token?.text || LEAD_IN.test(previous.word) || COMPLEMENT_TAKER.test(previous.word))
    return false;
  // "I never agreed we would pay" and "from there pipes fed the baths" are one statement each.
  if (
    previous.separator === ' ' &&
    (getWordClasses(previous).includes('Reporting') || /^(?:from|of|at|into)$/.test(previous.word)) &&
    !LEAD_IN.test(token.word)
  )
    return false;
  const precedingWords = tokens
    .slice(Math.max(0, index - MAX_PREFERRED_TOKEN_COUNT), index)
    .map(({ word }) => word)
    .join(' ');
  if (CLAUSE_LABEL.test(precedingWords)) return false;
  if (token.word === 'and' && previous.separator === ' ' && AGREED_TERMS.test(precedingWords)) return false;
  if (SCOPE_OPERATOR.test(precedingWords) && !/^(?:but|okay|oh)$/.test(token.word)) return false;
  return (
    /[,;]/.test(previous.separator) ||
    /^(?:and|but|because|i|we)$/.test(token.word) ||
    (!isPunctuated && (LEAD_IN.test(token.word) || UNPUNCTUATED_START.test(token.word)))
  );
}

/**
 * Splits a run-on sentence into independent clauses, by the segmentation that puts the most words into
 * complete statements with the fewest splits. Words are never reordered or removed from inside a clause.
 */
export function splitClauses(text: string, tokens: Token[], isPunctuated: boolean): Clause[] {
  const matchesRule = createParser(tokens);
  const getWord = (index: number) => tokens[index]?.word ?? '';
  const getOffset = (index: number) => tokens[index]?.offset ?? text.length;
  const countParsedTokens = (startIndex: number, endIndex: number) => {
    let index = endIndex;
    while (index > startIndex && !matchesRule('Sentence', startIndex, index)) index--;
    return index - startIndex;
  };

  const segmentations = [{ endIndex: 0, score: 0, clauses: [] as Clause[] }];
  for (let endIndex = 1; endIndex <= tokens.length; endIndex++) {
    if (endIndex < tokens.length && !isSplitAllowed(tokens, endIndex, isPunctuated)) continue;
    const candidates = segmentations.flatMap(({ endIndex: splitIndex, score, clauses }) => {
      let startIndex = splitIndex;
      while (splitIndex > 0 && LEAD_IN.test(getWord(startIndex))) startIndex++;
      const tokenCount = endIndex - startIndex;
      const opening = `${getWord(startIndex)} ${getWord(startIndex + 1)}`;
      // In "the spot above it, that's the epicentre", the second clause completes the first.
      if (
        opening === 'that is' &&
        splitIndex === startIndex &&
        splitIndex > 0 &&
        clauses.at(-1)?.syntax !== 'complete'
      )
        return [];
      // A short comment clause (", we hope") qualifies the previous one.
      if (splitIndex > 0 && tokenCount < MIN_TOKEN_COUNT && !SIGN_OFF.test(opening)) return [];
      const parsedCount = countParsedTokens(startIndex, endIndex);
      const syntax = classifySyntax(parsedCount, tokenCount);
      const clauseTokens = tokens.slice(startIndex, endIndex);
      if (endIndex < tokens.length && syntax === 'fragment' && isQualifier(clauseTokens)) return [];
      // Anything but a new clause may complete the previous one, which would change its meaning without it.
      const isNewClause = syntax !== 'fragment' || CLAUSE_START.test(opening) || SIGN_OFF.test(opening);
      if (splitIndex > 0 && !isNewClause) return [];
      const isSeparateStatement =
        syntax === 'complete' &&
        !text.endsWith('?') &&
        /^(?:i|we|please) /.test(opening) &&
        (getWord(splitIndex) === 'and' || (!isPunctuated && clauses.at(-1)?.syntax === 'complete'));
      const coverage =
        SYNTAX_WEIGHTS[syntax] *
        (parsedCount - EXCESS_TOKEN_COST * Math.max(0, parsedCount - MAX_PREFERRED_TOKEN_COUNT));
      const clause = {
        text: text.slice(getOffset(startIndex), getOffset(endIndex)).trim(),
        leadIn: text.slice(getOffset(splitIndex), getOffset(startIndex)),
        tokens: clauseTokens,
        syntax,
      };
      return {
        endIndex,
        score: score + coverage + (isSeparateStatement ? SPLIT_COST : -SPLIT_COST),
        clauses: [...clauses, clause],
      };
    });
    segmentations.push(...candidates.sort((left, right) => right.score - left.score).slice(0, 1));
  }
  return segmentations.at(-1)?.clauses ?? [];
}

/**
 * The longest well-formed beginning of the verb phrase `action` that ends at a comma or a conjunction;
 * null if there is none, or if the remainder may be a condition.
 */
export function trimAction(action: string): Clause | null {
  const subject = 'We will ';
  const tokens = tagTokens(subject + action).slice(2);
  const matchesRule = createParser(tokens);
  for (let endIndex = Math.min(tokens.length, MAX_PREFERRED_TOKEN_COUNT); endIndex > 1; endIndex--) {
    const next = tokens[endIndex];
    const isBoundary =
      !next || tokens[endIndex - 1]?.separator.includes(',') || /^(?:and|so|because|which)$/.test(next.word);
    if (!isBoundary || !matchesRule('Action', 0, endIndex)) continue;
    if (tokens.slice(endIndex).some(({ word }) => /^(?:if|unless)$/.test(word))) return null;
    const text = removeEndPunctuation(action.slice(0, next && next.offset - subject.length));
    return { text, leadIn: '', tokens: tokens.slice(0, endIndex), syntax: 'complete' };
  }
  return null;
}
