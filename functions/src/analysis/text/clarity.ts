import { TASK_VERBS } from './lexicon';
import { hasTag, type Token } from './tokens';
import { hasIncompleteEnd } from './utterances';
import { isContentWord } from './words';

const FRAGMENT_START =
  /^(?:(?:in )?which|got(?! to)|think|guess|especially|given|because|whereas|than|of|to|with|like|not|just|as well|so that|that (?:we|you|the|it|I)|is|are|was|have|has|do|does|can|could|would|should|might|be)\b/i;
const CONDITION_ONLY =
  /^how (?:much|many)\b|^(?:if|when|although|unless|since|while|whether|where|how|what)\b(?!.*(?:,(?! like| which| because| and| or )| then | is ))/i;
const UNRESOLVED_START =
  /^(?:I (?:think|guess) |maybe )?(?:it(?!(?:'s| is) (?:\w+ )?\w+ (?:to|that) )|that|they|he|she|his|her|those|these|this (?:is|one|would|will|means|again)|one would be|the same we|(?:some|all|most) of them|here)\b/i;
const SMALL_TALK =
  /\b(?:thanks? (?:you|for)|good (?:morning|afternoon|evening)|how are you|(?:nice|good|great) to (?:meet|see)|my name(?: is|'s)|(?:can|may) I help|anything else|have a (?:great|good|nice)|see you|hear me|my screen|next slide|welcome|get started|that's (?:all|it)|I don't know|let me|sorry|(?:one|a) (?:moment|second)(?=[,.])|(?:my|this) presentation|minutes (?:left|to go)|(?:the|our) agenda|as you can see|(?:draw|write|put)\b.{0,30} on the (?:white|black)?board|call (?:this|the) meeting\b.{0,60} to order|I (?:second|withdraw) the|meeting is (?:closed|adjourned)|minutes to wrap)\b/i;
const SELF_INTRODUCTION = /^(?:This is|I'm|It's) \p{Lu}\p{Ll}+\b(?!')/u;
const DEICTIC_WORDS = new Set([
  'it',
  'this',
  'that',
  'these',
  'those',
  'they',
  'them',
  'here',
  'thing',
  'things',
  'something',
  'stuff',
  'like',
  'just',
]);
// Traces of a sentence that was abandoned or changed course.
const INVALID_SYNTAX =
  /[\w,] (?:okay|alright|oh|yeah|whatever)\b|\b(?:an?|the|to|of|our|your),? (?:I|we|they|so|and|but|because|if|is|an?(?<!(?:to|of) an?)|it's)\b|\b(?:will|should|could|would|can|have|want|need|just|don't|I|we),? (?:I|we|they|it's|that's|there's)\b|\b(?:will|should|could|would|can|I|we) (?:an?|the|or|and the)\b|, (?:so|well|no|right),|\bbecause (?:at|in|for|with)(?: \S+){1,3}\.$|\bthe (?:those|these|that|of)\b|\babout I\b|^No (?:it|I|we|but)\b|\b(?:[b-z]|[B-HJ-Z](?<=^.))(?<!['-].)(?= |\.$)/g;
// Words said again after an interruption: "I tried to the screen I tried to draw", "material materials".
const REPEATED_WORDS = /\b((?:I|we|you|they) \w+ \w+)\b.{1,30}\b\1\b|\b(\w{3,}) \2\w|\b(\w{3,}) to \3\b/i;
const SUBJECT_WORDS = new Set(['i', 'we', 'you']);

function hasSubjectAndVerb(tokens: Token[]): boolean {
  const subjectIndex = tokens.findIndex((token) =>
    hasTag(token, 'Noun', 'Determiner', 'There', 'Value', 'Gerund'),
  );
  // The tagger often reads a present-tense verb as a plural noun: "Inflation erodes savings".
  const isVerb = (token: Token, index: number) =>
    (hasTag(token, 'Verb') &&
      !hasTag(token, 'Gerund') &&
      tokens[index - 1]?.word !== 'to' &&
      !(
        hasTag(token, 'Infinitive') &&
        tokens[index - 1]?.separator.includes(',') &&
        !TASK_VERBS.has(token.word)
      )) ||
    (hasTag(token, 'Plural') &&
      hasTag(tokens[index - 1], 'Noun') &&
      token.separator === ' ' &&
      hasTag(tokens[index + 1], 'Noun', 'Determiner', 'Adjective', 'Value'));
  return subjectIndex >= 0 && tokens.some((token, index) => index > subjectIndex && isVerb(token, index));
}

function isWordFragment({ text }: Token, nextTokens: Token[]): boolean {
  if (!/^[a-z]{2,6}$/.test(text) || !isContentWord(text)) return false;
  return (
    text.length === 2 || nextTokens.some(({ word }) => word.length > text.length + 1 && word.startsWith(text))
  );
}

export function startsWithPronoun(text: string): boolean {
  return UNRESOLVED_START.test(text);
}

export function hasInvalidSyntax(text: string): boolean {
  return text.search(INVALID_SYNTAX) >= 0;
}

export function isSmallTalk(text: string): boolean {
  return SMALL_TALK.test(text) || SELF_INTRODUCTION.test(text);
}

/** How well a sentence reads out of context, from 0 (a fragment) to 1 (complete and self-contained). */
export function scoreClarity(text: string, tokens: Token[], removedWordCount: number): number {
  if (tokens.length < 2 || hasIncompleteEnd(text)) return 0;
  const countTokens = (predicate: (token: Token, index: number) => boolean) =>
    tokens.filter(predicate).length;
  const wordFragmentCount = countTokens((token, index) =>
    isWordFragment(token, tokens.slice(index + 1, index + 4)),
  );
  const invalidSyntaxCount = text.endsWith('?') ? 0 : (text.match(INVALID_SYNTAX)?.length ?? 0);
  const factors = [
    hasSubjectAndVerb(tokens) ? 1 : 0.25,
    FRAGMENT_START.test(text) && !text.endsWith('?') ? 0.3 : 1,
    CONDITION_ONLY.test(text) && !text.endsWith('?') ? 0.3 : 1,
    startsWithPronoun(text) ? 0.7 : 1,
    hasTag(tokens[0], 'Imperative') || tokens[0]?.word === 'you' ? 0.8 : 1,
    hasTag(tokens.at(-1), 'Modal', 'Conjunction', 'Auxiliary') ||
    /\b(?:have|has|be|on|in|about|like|just \w+ly|is probably|something)\.$/.test(text)
      ? 0.4
      : 1,
    Math.min(1, tokens.length / 6, (26 / tokens.length) ** 2),
    0.5 ** (wordFragmentCount + invalidSyntaxCount),
    REPEATED_WORDS.test(text) ? 0.7 : 1,
    0.95 ** removedWordCount,
    0.88 ** countTokens(({ word }) => DEICTIC_WORDS.has(word)),
    0.85 ** Math.max(0, countTokens(({ word }) => SUBJECT_WORDS.has(word)) - 2),
  ];
  return factors.reduce((product, factor) => product * factor);
}
