import { groupBy, sumBy } from '../common';
import { normalizeSpeech, splitSentences } from '../language';
import { maskDoubtfulText, type TranscriptSegment } from '../notes';

export type DialogueSegment = Pick<TranscriptSegment, 'text' | 'speaker' | 'startMs' | 'isDoubtful'>;

/** One sentence, with its position in the conversation. */
export interface Utterance extends DialogueSegment {
  /** As transcribed; `text` is its `normalizeSpeech`. */
  quote: string;
  isQuestion: boolean;
  isBySeller: boolean;
  /** The question that this turn answers. */
  question?: Utterance;
  /** The other side's first sentence after this one. */
  reply?: Utterance;
}

const SEGMENT_BATCH_SIZE = 50;
/** A question frames this many sentences of its answer, and a reply comes within this many. */
const MAX_REPLY_DISTANCE = 4;
/** About five minutes of speech: a consultation has a cue this often, and a shorter memo or call needs none. */
const MAX_UNCHECKED_UTTERANCE_COUNT = 80;

/** A recogniser often omits the question mark, also of an elliptical question: "And the budget." */
export const QUESTION_PATTERN =
  /(?:^|, )(?:(?:and|so|okay|now|but),? )?(?:(?:what|which|where(?:abouts)?|how)\b(?! (?:i|we|is (?:fine|why))\b|(?<=, which) (?:is|was)\b)|(?:do|did|are|is|would|could|can|shall|will|have|has) (?:you|your|we|i)\b)|^(?:and (?:the|your)|any\w*|tell me)\b(?:(?! is | are | but | except )\D){0,40}$/;
const SELLER_CUE_PATTERN =
  /\b(?:your (?:budget|needs|requirements)|(?:are|were) you (?:looking|thinking|hoping|after)|you are looking|would you (?:consider|like|prefer|want|look)|do you (?:need|want|prefer)|(?:can|may) i help|hear about us|(?:i|we) (?:charge|offer|stock)|i (?:would )?recommend|(?:i will|i can|shall i|let me) (?:\w+ )?(?:show|send|email|call|ring|phone|give) you|my (?:clients|customers|students)|come on in|i will (?:ask|check with) the (?:vendor|owner|seller)s?|thanks? (?:you )?for (?:coming|calling))\b/;
const CLIENT_CUE_PATTERN =
  /\b(?:(?:our|my) (?:budget|mortgage|loan|son|daughter|wife|husband|partner)|(?:we are|i am) looking (?:for|to)|we (?:would )?(?:\w+ )?(?:need|want|like|love|prefer)|(?:we|i) \S+ (?:afford|spend))\b/;
const TRADE_PATTERN =
  /\b(?:your budget|you looking (?:for|to)|can i help|asking price|mortgage|deposit|landlord|viewing|bedroom|garden|parking|lesson|tutor|exam|in stock|delivery|warranty|discount|invoice|a quote|call you)(?=s?\b)/g;

function splitUtterances(segment: DialogueSegment): Utterance[] {
  const { speaker, startMs } = segment;
  return splitSentences(maskDoubtfulText(segment).text).flatMap((quote) => {
    const text = normalizeSpeech(quote);
    const isQuestion = text.endsWith('?') || QUESTION_PATTERN.test(text);
    return /\w/.test(text) ? { quote, text, speaker, startMs, isQuestion, isBySeller: false } : [];
  });
}

/** Speakers who talk more like a seller than like a client. None if the labels do not separate the two sides. */
function findSellers(utterancesBySpeaker: ReadonlyMap<string, Utterance[]>): string[] {
  const scores = [...utterancesBySpeaker.values()].map((utterances) =>
    sumBy(utterances, ({ text, isQuestion }) => {
      if (CLIENT_CUE_PATTERN.test(text)) return -1;
      // A seller also asks more questions about the listener.
      const asksListener = isQuestion && /(?<!can|could) your?\b/.test(text);
      return SELLER_CUE_PATTERN.test(text) ? 1 : Number(asksListener) / 3;
    }),
  );
  const minScore = scores.reduce((minimum, score) => Math.max(minimum, score / 2), 1);
  const sellers = [...utterancesBySpeaker.keys()].filter((_, index) => (scores[index] ?? 0) >= minScore);
  return sellers.length < utterancesBySpeaker.size ? sellers : [];
}

/** Sets `isBySeller`, `question` and `reply` of each utterance. */
function linkUtterances(utterances: readonly Utterance[]): void {
  const utterancesBySpeaker = groupBy(utterances, ({ speaker }) => speaker);
  const sellers = findSellers(utterancesBySpeaker);
  utterances.forEach((utterance, index) => {
    const { speaker, text, isQuestion } = utterance;
    // A speaker label can be wrong, so a sentence in a client's words counts under any label.
    utterance.isBySeller = sellers.includes(speaker) && !CLIENT_CUE_PATTERN.test(text);
    const isOtherSide = (other: Utterance) =>
      other.speaker !== speaker || (isQuestion && utterancesBySpeaker.size === 1);
    for (const next of utterances.slice(index + 1, index + 1 + MAX_REPLY_DISTANCE)) {
      if (isOtherSide(next)) {
        utterance.reply ??= next;
        if (isQuestion) next.question = utterance;
      } else if (utterance.reply || next.isQuestion) break;
    }
  });
}

export async function readDialogue(
  segments: readonly DialogueSegment[],
  yieldIfDue: () => Promise<void>,
): Promise<Utterance[]> {
  const utterances: Utterance[] = [];
  for (const [index, segment] of segments.entries()) {
    for (const utterance of splitUtterances(segment)) utterances.push(utterance);
    if (index % SEGMENT_BATCH_SIZE === 0) await yieldIfDue();
  }
  linkUtterances(utterances);
  return utterances;
}

/** Whether the recording is about what a client wants. In other long meetings "we need" introduces anything. */
export function isConsultation(utterances: readonly Utterance[]): boolean {
  const cues = utterances.flatMap(({ text }) => text.match(TRADE_PATTERN) ?? []);
  return utterances.length <= MAX_UNCHECKED_UTTERANCE_COUNT * (new Set(cues).size > 1 ? cues.length : 1);
}
