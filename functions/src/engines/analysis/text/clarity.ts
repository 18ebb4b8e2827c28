import type { Clause } from './clauses';
import { hasAbandonedPhrase, hasRestart } from './restarts';
import { hasTag, type Token } from './tokens';
import { hasIncompleteEnd } from './utterances';
import { isContentWord } from './words';

export interface SpeechStyle {
  /** Most sentences parse, so one that does not is more often beyond the grammar than garbled. */
  isFluent: boolean;
  wordCounts: ReadonlyMap<string, number>;
}

/** A sentence below this clarity is not displayed as a statement. */
export const MIN_CLARITY = 0.45;
const FRAGMENT_FACTOR = 0.25;
const UNRESOLVED_START =
  /^(?:I (?:don't )?(?:think|guess)(?: that)?,? |(?:maybe|because|otherwise|\w+ly),? )?(?:it(?!(?:'s| is| takes| (?:would|will|might) be) (?:\w+ ){1,3}(?:to|that) )|that(?! (?:the|we|an?|our)\b)|they|he|she|his|her|their|those|these|this (?:is|was|one|would|will|could|can|should|has|means|again)|one (?:is|would be)|the (?:\w+ ones?|same|other|first|second|third|last)(?:'s| is| was| would)|\w+ of (?:them|those|these)|here|there(?=,)|which|otherwise|so that|(?:after|with) that)\b/i;
const SUBJECT_START =
  /^(?:if|when|although|unless|since|while|because)\b.*, (?!like|which|because|and|or)|^(?!(?:if|when|although|unless|since|while|whether|whereas|where|how|what|(?:in )?which|that|because|especially|than|of|to|with|like|not|just|as|so)\b)/i;
const VAGUE_WORDS = /^(?:things?|something|anything|stuff|whatever|just|bit|kind|sort|here|ones?)$/;
const PREPOSITION = /^(?:after|at|for|from|in|into|of|on|to|with)$/;
const ANAPHORS = /^(?:it|they|them|this|that|these|those)$/;

export function startsWithPronoun(text: string): boolean {
  return UNRESOLVED_START.test(text);
}

/** Pronouns before the first noun, which can refer only to something outside the sentence. */
function countUnresolvedPronouns(tokens: Token[]): number {
  const nounIndex = tokens.findIndex((token) => hasTag(token, 'Noun') && isContentWord(token.word));
  return tokens.filter(({ word }, index) => {
    if (!ANAPHORS.test(word)) return false;
    if (/^(?:it|they|them)$/.test(word)) return nounIndex < 0 || index < nounIndex;
    if (/^th[eo]se$/.test(word) || (word === 'that' && PREPOSITION.test(tokens[index - 1]?.word ?? '')))
      return true;
    const isRelative = word === 'that' && hasTag(tokens[index - 1], 'Noun') && index < tokens.length - 1;
    return !isRelative && !hasTag(tokens[index + 1], 'Noun', 'Adjective', 'Determiner', 'Value', 'There');
  }).length;
}

/** The grammar may read any ambiguous word as a verb; this is whether the tagger agrees about one. */
function hasTaggedVerb(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const previous = tokens[index - 1];
    return (
      previous &&
      previous.word !== 'to' &&
      previous.separator !== '-' &&
      hasTag(token, 'Verb') &&
      !hasTag(token, 'Gerund')
    );
  });
}

/** Whether a clause that does not parse still has a subject, a verb and no sign of being abandoned. */
export function isPlausible({ text, tokens, syntax }: Omit<Clause, 'leadIn'>): boolean {
  const hasSubjectAndVerb =
    syntax !== 'fragment' ||
    (hasTaggedVerb(tokens) && SUBJECT_START.test(text) && !hasTag(tokens[0], 'Verb'));
  return hasSubjectAndVerb && !hasAbandonedPhrase(text);
}

/** How well a clause reads out of context, from 0 (unfinished) to 1 (complete and self-contained). */
export function scoreClarity(clause: Clause, style: SpeechStyle): number {
  const { text, tokens, syntax } = clause;
  if (tokens.length < 2 || (hasIncompleteEnd(text) && !(style.isFluent && syntax === 'complete'))) return 0;
  const isWellFormed =
    syntax === 'complete'
      ? style.isFluent || (hasTaggedVerb(tokens) && !hasRestart(text, tokens, style.wordCounts))
      : style.isFluent && (text.endsWith('?') || isPlausible(clause));
  return (
    (isWellFormed ? 1 : FRAGMENT_FACTOR) *
    Math.min(1, tokens.length / 6, ((style.isFluent ? 32 : 24) / tokens.length) ** 2) *
    (style.isFluent ? 0.75 : 0.5) ** countUnresolvedPronouns(tokens) *
    (style.isFluent ? 0.9 : 0.7) ** tokens.filter(({ word }) => VAGUE_WORDS.test(word)).length
  );
}
