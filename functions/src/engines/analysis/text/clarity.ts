import { endsSentence } from '@cuemark/domain';
import { hasAbandonedPhrase, hasNonWord, hasRestart } from './restarts';
import { hasTag, type Token } from './tokens';
import { hasIncompleteEnd } from './utterances';
import { isContentWord } from './words';

export interface SpeechStyle {
  /** Few sentences have a filler or a false start. */
  isFluent: boolean;
  wordCounts: ReadonlyMap<string, number>;
}

interface SpokenSentence {
  text: string;
  spokenText: string;
  tokens: Token[];
  disfluencyCount: number;
}

/** A sentence below this clarity is not displayed as a statement. */
export const MIN_CLARITY = 0.45;
const FRAGMENT_FACTOR = 0.25;
const UNRESOLVED_START =
  /^(?:I (?:don't )?(?:think|guess)(?: that)?,? |(?:maybe|because|otherwise|\w+ly),? )?(?:it(?!(?:'s| is| takes| (?:would|will|might) be) (?:\w+ ){1,3}(?:to|that) )|that(?! (?:the|we|an?|our)\b)|they|he|she|his|her|their|those|these|this (?:is|was|one|would|will|could|can|should|has|means|again)|one (?:is|would be)|the (?:\w+ ones?|same|other|first|second|third|last)(?:'s| is| was| would)|\w+ of (?:them|those|these)|here|there(?=,)|which|because(?!.*, )|not|nor|only(?= (?:I|we|my|our)\b)|otherwise|so that|(?:after|with) that)\b/i;
// A subordinate clause that no main clause follows.
const DEPENDENT_CLAUSE =
  /^(?:if|when|although|unless|since|while|whether|whereas|where|how|which|especially|than|of|to|with|for|like|as)\b(?!.*(?:, (?!like|which|because|and|or)|\w (?:I|we|you|it|they|then)\b.* (?:I|we|you|it|they|then)\b))/i;
const VAGUE_WORDS = /^(?:things?|something|anything|stuff|whatever|just|bit|kind|sort|here|ones?)$/;
const PREPOSITION = /^(?:after|at|for|from|in|into|of|on|to|with)$/;
const ANAPHORS = /^(?:it|they|them|this|that|these|those)$/;

/** Whether `text` refers to, or continues, what was said before it. */
export function needsContext(text: string): boolean {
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

// Spontaneous speech that starts without its subject, or stops without a full stop, is seldom a whole thought.
function isCutOff({ text, spokenText, tokens }: SpokenSentence): boolean {
  const lacksSubject =
    !text.endsWith('?') && tokens[0]?.word !== 'let' && hasTag(tokens[0], 'Verb', 'QuestionWord');
  return lacksSubject || !endsSentence(spokenText);
}

export function isGarbled(text: string, { isFluent, wordCounts }: SpeechStyle): boolean {
  return isFluent ? hasAbandonedPhrase(text) : hasRestart(text) || hasNonWord(text, wordCounts);
}

function hasFiniteVerb(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      index > 0 && tokens[index - 1]?.word !== 'to' && hasTag(token, 'Verb') && !hasTag(token, 'Gerund'),
  );
}

/** How well a sentence reads out of context, from 0 (unfinished) to 1 (complete and self-contained). */
export function scoreClarity(sentence: SpokenSentence, style: SpeechStyle): number {
  const { isFluent } = style;
  const { text, tokens, disfluencyCount } = sentence;
  if (tokens.length < 2 || hasIncompleteEnd(text)) return 0;
  const isWellFormed = text.endsWith('?') || (hasFiniteVerb(tokens) && !DEPENDENT_CLAUSE.test(text));
  return (
    (isWellFormed ? 1 : FRAGMENT_FACTOR) *
    FRAGMENT_FACTOR ** Number(isGarbled(text, style)) *
    (isFluent ? 1 : 0.6) ** Number(isCutOff(sentence)) *
    (isFluent ? 1 : 0.93) ** disfluencyCount *
    Math.min(1, tokens.length / 6, ((isFluent ? 32 : 26) / tokens.length) ** 2) *
    (isFluent ? 0.75 : 0.5) ** countUnresolvedPronouns(tokens) *
    (isFluent ? 0.9 : 0.7) ** tokens.filter(({ word }) => VAGUE_WORDS.test(word)).length
  );
}
