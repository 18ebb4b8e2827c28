import { classifyReply } from '../language';
import { QUESTION_PATTERN, type Utterance } from './dialogue';
import type { SettledValue } from './selectValues';
import {
  type Context,
  getContext,
  isElliptical,
  readFact,
  readPreference,
  REMOTE_PATTERN,
  type Stance,
} from './stance';

/** A possible value of a field, at a position in an utterance's `text`. */
export interface Mention {
  value: string;
  /** What a rejection of `value` states, where there are only two. */
  oppositeValue?: string;
  startIndex: number;
  endIndex: number;
  /** True when only the conversation can tell that it belongs to this field, as for a number or a date. */
  isAmbiguous?: boolean;
  /** True when its words state the value, and need no wish as evidence. */
  isFact?: boolean;
}

/** One subject of a conversation, such as the budget. */
export interface Slot {
  fieldKey: string;
  /** Matches a sentence that raises the subject. */
  topicPattern: RegExp;
  findMentions(utterance: Utterance, lastValue?: string): Mention[];
  /** Reads the cues that are particular to this field. They count whatever the conversation is about. */
  readStance?: (context: Context) => Stance | undefined;
  /** True when the seller's own statement counts, as for the date of a call. */
  isJoint?: boolean;
}

/** A subject stays open for this many sentences after it was last mentioned. */
const MAX_TOPIC_DISTANCE = 3;
const LIST_GAP_PATTERN = /^(?:,| or| and| nor| maybe| possibly| even| in| an?| the)* ?$/;
/** After a value: "Riverside, sorry, Hillcrest" or "Riverside, but we can't afford it". */
const WITHDRAWAL_PATTERN =
  /^[,. ]*(?:sorry|i meant?|no,? w(?:ait|eight)|scratch that|or rather|make that)[, ]+\w|^[^,]{0,20},? but (?:\w+ ){0,3}(?:not(?: afford it)?\W*$|too \w+|decided against)/;

/** The items of a list share the context of the whole list: "we don't want Riverside or Old Town". */
function getListContext(text: string, mentions: readonly Mention[], index: number): Context {
  const isLinked = (left?: Mention, right?: Mention) => {
    if (!left || !right) return false;
    const gap = text.slice(left.endIndex, right.startIndex);
    // "Not physics, chemistry" and "except Hillcrest, Riverside is fine" are contrasts.
    const isContrast = text.endsWith('not ', left.startIndex) || text.startsWith(' is ', right.endIndex);
    return LIST_GAP_PATTERN.test(gap) && !(isContrast && gap === ', ');
  };
  let [firstIndex, lastIndex] = [index, index];
  while (isLinked(mentions[firstIndex - 1], mentions[firstIndex])) firstIndex--;
  while (isLinked(mentions[lastIndex], mentions[lastIndex + 1])) lastIndex++;
  return getContext(text, mentions[firstIndex]?.startIndex ?? 0, mentions[lastIndex]?.endIndex ?? 0);
}

/** A question, or what the seller says, is a proposal: the reply settles it. A recap stands unless it is refused. */
function applyReply(stance: Stance, { text, isQuestion, isBySeller, reply }: Utterance, slot: Slot) {
  if (!isQuestion && !isBySeller) return stance;
  if (classifyReply(reply?.text) === 'refused') return isQuestion ? 'rejected' : undefined;
  const isAccepted = classifyReply(reply?.text) === 'accepted';
  if (isQuestion) return isAccepted ? stance : undefined;
  const isRecap = /\byour? (?!might|may|could|will)/.test(text) && !/\bi\b/.test(text);
  return slot.isJoint || isRecap || (isAccepted && /^(?:\w+, )?so\b/.test(text)) ? stance : undefined;
}

/** Follows one subject through the conversation. Returns each value that was affirmed or rejected, in order. */
export function trackSlot(utterances: readonly Utterance[], slot: Slot): SettledValue[] {
  const settledValues: SettledValue[] = [];
  let lastValue: string | undefined;
  let topicIndex = -Infinity;
  utterances.forEach((utterance, index) => {
    const { text, isQuestion, question, reply } = utterance;
    const mentions = slot.findMentions(utterance, lastValue);
    if (slot.topicPattern.test(text)) topicIndex = index;
    else if (isQuestion && mentions.length === 0) topicIndex = -Infinity;
    const isOpen = index - topicIndex <= MAX_TOPIC_DISTANCE;
    // An answer can precede its subject: "Four. We only have two bedrooms now."
    const next = mentions.length > 0 ? utterances[index + 1] : undefined;
    const continuation = next?.speaker === utterance.speaker ? next : undefined;
    const precedesTopic = slot.topicPattern.test(continuation?.text ?? '');
    const correction = continuation && slot.findMentions(continuation).length > 0 ? continuation.text : '';
    let previousStance: Stance | undefined;
    mentions.forEach((mention, mentionIndex) => {
      const { oppositeValue, startIndex, endIndex, isAmbiguous, isFact } = mention;
      const phrase = text.slice(startIndex, endIndex);
      const context = getListContext(text, mentions, mentionIndex);
      if (REMOTE_PATTERN.test(context.prefix + phrase)) return;
      const readStance = (words: Context, isOnTopic = isOpen) =>
        slot.readStance?.(words) ?? (isOnTopic || !isAmbiguous ? readPreference(words) : undefined);
      let stance = isFact ? readFact(context, phrase) : readStance(context);
      // A value on its own completes the sentence before it: "Is there anywhere you don't want?" "Hillcrest."
      // It also concludes from the present state: "We have two now, so three."
      const isConclusion = / so\b/.test(text.slice(mentions[mentionIndex - 1]?.endIndex, startIndex));
      const isAnswer = !stance && (previousStance !== 'unrelated' || isConclusion) && isElliptical(context);
      if (isAnswer)
        stance = question && readStance({ prefix: question.text, suffix: '' }, isOpen || precedesTopic);
      // Only a recording that starts with the answer lacks its question.
      const isImplied = isOpen || (precedesTopic && index === 0) || (isQuestion && !isAmbiguous);
      if (isAnswer && isImplied) stance ??= 'affirmed';
      previousStance = stance ?? 'unrelated';
      if (!stance || stance === 'unrelated') return;
      topicIndex = index;
      // "Three, maybe?" answers a question and asks none.
      const isStatement = question?.isBySeller && (isAnswer || (isQuestion && !QUESTION_PATTERN.test(text)));
      if (!isStatement || slot.isJoint) stance = applyReply(stance, utterance, slot);
      if (!stance || WITHDRAWAL_PATTERN.test(text.slice(endIndex).replace(/^\.$/, () => correction))) return;
      const quotes = [isAnswer && question?.reply === utterance && question.quote, utterance.quote];
      const quote = [...quotes, isQuestion && reply?.quote].filter(Boolean).join(' ');
      const value = (stance === 'rejected' && oppositeValue) || mention.value;
      const isAffirmed = stance === 'affirmed' || value === oppositeValue;
      settledValues.push({ fieldKey: slot.fieldKey, value, isAffirmed, quote, startMs: utterance.startMs });
      if (isAffirmed) lastValue = value;
    });
  });
  return settledValues;
}
