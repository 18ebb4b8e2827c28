import {
  type AiItem,
  endsSentence,
  splitAtLength,
  splitSentences,
  splitWords,
  type TranscriptSegment,
} from '@cuemark/domain';
import { sortByTime } from '../findings';
import { removeDisfluencies } from './disfluencies';
import { lowerCaseFirst } from './formatting';
import { resolveSelfCorrections } from './selfCorrections';
import { hasTag, tagTokens } from './tokens';

/** One sentence as spoken, which may be part of a segment or span several. */
export interface Utterance extends AiItem {
  speaker: string;
  endMs: number;
  /** Word count before disfluencies were removed. */
  spokenWordCount: number;
}

const MAX_JOIN_GAP_MS = 3000;
const MAX_JOINED_WORD_COUNT = 55;
const MAX_JOINED_SEGMENT_COUNT = 6;
const MAX_FRAGMENT_LENGTH = 400;
const MIN_CLAUSE_WORD_COUNT = 5;

const RETRACTION = '(?:(?:scratch|scrap|forget) that|never ?mind)';
// A retraction becomes a sentence of its own, which separates the withdrawn clause from its replacement.
const RETRACTION_BOUNDARY = new RegExp(
  `(?<=,) (?=(?:(?:but|no|actually),? ){0,2}${RETRACTION}[,.])|(?<=${RETRACTION},) `,
  'i',
);
const INCOMPLETE_END =
  /\b(?:an?|the|and|or|but|of|to|for|with|by|from|at|into|if|because|than|my|our|your|their|whether|where|which|very|is|are|I|we|they|(?:I|we|you|they|it|that|there)'\w+)[\s.,…-]*$/;
const NEW_CLAUSE =
  /^[, ]*(?:(?:so|but|okay|yeah|yes|well|oh|no|alright|all right)\b|(?:and |or )?(?:then |also |now |maybe )?(?:I|we|you|it|they|he|she|there|this|that's|let's|if|what|how)\b|and (?:then|the|that|so)\b)/i;
const NEW_SENTENCE =
  /^(?!(?:And|Or|Which|That|Who|Because|To|For|With|Of)\b)\p{Lu}\S* (?:\S+ ){0,3}(?:is|are|was|were|has|have|will|can|should|needs?|\w+n't)\b/u;
const STRANDED_PREPOSITION = /\b(?:to \w+ (?:at|with|for|from|into)|(?:looking|waiting) for|working with)\.$/;
const DEPENDENT_START =
  /^(?:(?:and|but|so),? )?(?:if|when|since|although|as|in order|once|because)\b[^,]*,?$/i;
const TRAILING_PHRASE = /^(?:By|Before|Until|To|With|For|Of|Into|From|Than)(?: [\w']+){1,4}\.$/;
// "And a garden." extends a list, whereas "And the budget." opens a topic.
const ADDITION = /^And(?! (?:the|then|now|your|finally)\b)(?: [\w-]+){1,7}\.$/;

export function hasIncompleteEnd(text: string): boolean {
  return INCOMPLETE_END.test(text) && !STRANDED_PREPOSITION.test(text);
}

function splitFragments(text: string): string[] {
  return splitSentences(text.replace(/\s+/g, ' '), Infinity)
    .flatMap((sentence) => sentence.split(RETRACTION_BOUNDARY))
    .flatMap((sentence) => splitAtLength(sentence, MAX_FRAGMENT_LENGTH));
}

function isContinuation(previous: Utterance, next: Utterance, isPunctuated: boolean): boolean {
  const isNewClause = NEW_CLAUSE.test(next.text);
  // A recogniser often ends a segment with a full stop although the sentence continues.
  if (endsSentence(previous.text)) {
    if (isNewClause || !previous.text.endsWith('.')) return false;
    return (
      (INCOMPLETE_END.test(previous.text) && !NEW_SENTENCE.test(next.text)) || TRAILING_PHRASE.test(next.text)
    );
  }
  if (hasIncompleteEnd(previous.text))
    return !isNewClause || /\b(?:if|because|is|whether),?$/.test(previous.text);
  if (!isPunctuated) return false;
  if (DEPENDENT_START.test(previous.text) || /\b(?:that|think)$/.test(previous.text)) return true;
  return (
    !isNewClause &&
    !NEW_SENTENCE.test(next.text) &&
    (previous.spokenWordCount >= MIN_CLAUSE_WORD_COUNT || !/^\p{Lu}/u.test(next.text))
  );
}

function isNounPhrase(text: string): boolean {
  const tokens = tagTokens(text);
  return hasTag(tokens.at(-1), 'Noun') && !tokens.some((token) => hasTag(token, 'Verb', 'Pronoun'));
}

/** `previousText` with a `fragment` that only corrects or extends it; null when `fragment` stands alone. */
function amendSentence(previousText: string, fragment: string): string | null {
  if (!previousText.endsWith('.')) return null;
  const correctedText = resolveSelfCorrections(`${previousText} ${fragment}`);
  if (!correctedText.startsWith(previousText)) return correctedText;
  return ADDITION.test(fragment) && isNounPhrase(fragment)
    ? `${previousText.slice(0, -1)}, ${lowerCaseFirst(fragment)}`
    : null;
}

function joinSentences(previous: Utterance, next: Utterance, isPunctuated: boolean): string | null {
  return isContinuation(previous, next, isPunctuated)
    ? `${previous.text.replace(/[.…]{1,3}$/, '')} ${lowerCaseFirst(next.text)}`
    : null;
}

/** Splits and joins segments into sentences. Another speaker's interjection does not end a sentence. */
export function buildUtterances(segments: TranscriptSegment[], isEnglish: boolean): Utterance[] {
  const isPunctuated = segments.filter(({ text }) => /[.?!。]/.test(text)).length > segments.length / 10;
  const utterances: Utterance[] = [];
  const lastBySpeaker = new Map<string, Utterance>();
  for (const { id, speaker, startMs, endMs, text, isDoubtful } of sortByTime(segments)) {
    splitFragments(text).forEach((fragment, fragmentIndex) => {
      const utterance = {
        text: isEnglish ? removeDisfluencies(fragment) : fragment.trim(),
        speaker,
        startMs,
        endMs,
        segmentIds: [id],
        spokenWordCount: splitWords(fragment).length,
        isDoubtful,
      };
      if (!/[\p{L}\p{N}]/u.test(utterance.text)) return;
      const previous = lastBySpeaker.get(speaker);
      const joinedText =
        previous &&
        (isEnglish || !endsSentence(previous.text)) &&
        startMs - previous.endMs <= MAX_JOIN_GAP_MS &&
        previous.spokenWordCount + utterance.spokenWordCount <= MAX_JOINED_WORD_COUNT &&
        previous.segmentIds.length < MAX_JOINED_SEGMENT_COUNT &&
        (amendSentence(previous.text, fragment.trim()) ??
          (fragmentIndex === 0 && joinSentences(previous, utterance, isPunctuated)));
      if (joinedText) {
        previous.isDoubtful ??= isDoubtful;
        previous.text = isEnglish ? removeDisfluencies(joinedText) : joinedText;
        previous.endMs = endMs;
        if (!previous.segmentIds.includes(id)) previous.segmentIds.push(id);
        previous.spokenWordCount += utterance.spokenWordCount;
      } else {
        utterances.push(utterance);
        lastBySpeaker.set(speaker, utterance);
      }
    });
  }
  return utterances;
}
