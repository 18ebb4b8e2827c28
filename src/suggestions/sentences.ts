import {
  convertSpokenNumbers,
  type FieldValue,
  foldText,
  splitSentences,
  type TranscriptSegment,
} from '@cuemark/domain';
import { mapInSlices } from '../utils/mapInSlices';

export interface Sentence {
  /** As transcribed. */
  quote: string;
  /** In lower case, without accents, and with numbers as numerals. */
  text: string;
  startMs: number;
  /** For an answered question, the speaker of the answer. */
  speaker: string;
  /** The `text` of the question that this sentence answers; otherwise empty. */
  question: string;
  /** True for a question that was answered with "no". One answered with "yes" counts as a statement. */
  isDenied: boolean;
}

/** A value that the transcript states, with the sentence that states it. */
export interface Finding {
  fieldKey: string;
  value: FieldValue;
  sentence: Pick<Sentence, 'quote' | 'startMs'>;
}

const QUESTION_PATTERN =
  /\?$|^(?:(?:and|so|okay|now),? )?(?:(?:what|which|where|how)\b(?! (?:i|we)\b)|(?:do|did|are|is|would|could|can|will|have|has) (?:you|your)\b)/;
/** A recogniser often ends an elliptical question with a full stop: "And the budget." */
const PROMPT_PATTERN = /^(?:and|any|anything|tell me)\b\D{0,50}$/;
const AGREEMENT_PATTERN =
  /^(?:oh,? )?(?:yes|yeah|yep|sure|definitely|absolutely|correct|exactly|of course|that's right|sounds good|(?:that|\w+day|tomorrow)(?: works|(?:'s| is) (?:fine|good|perfect))|(?:we|i) (?:love|like) it)\b/;
const DENIAL_PATTERN =
  /^(?:oh,? )?(?:no\b(?! more| less| problem)|nope|not really|not yet|definitely not|(?:(?:that's|it's|way|much) )*too \w+[.!]?$)/;
/** Separates a question from its answer without stating anything. */
const HESITATION_PATTERN =
  /^(?:(?:u[hm]+|erm?|hm+|oh|well|(?:that's a )?good question|let(?: me|'s) (?:think|see))(?:[,.! ]+|$))+$/;

/** "No, wait" is also transcribed as "no weight". */
export const CORRECTION_PATTERN =
  /\b(?:sorry|actually|i meant?|make (?:that|it)|no,? w(?:ait|eight)|scratch that|correction|let's say|or rather)\b|\bno,/;
export const PREFERENCE_PATTERN =
  /\b(?:wants?|needs?|likes?|loves?|prefer\w*|looking|interested|keen|hoping|consider\w*|ideal\w*|open to|thinking|mind|would (?:be|work|suit|do)|(?:is|are) (?:fine|good|great|perfect)|first choice|(?:would|'d) rather|after an?)\b/;

const NEGATION_PATTERN =
  /\b(?:not|no(?!,)|never|nothing|nowhere|neither|nor|cannot|without|avoid|except|hate|dislike|rather than|instead of|other than|any(?:where|thing) but|rule[ds]? out|gone off|forget)\b|n't\b/;
const FALSE_NEGATION_PATTERN =
  /(?:n't|\bnot) (?:mind|forget|(?:live|do) without)\b|\bcannot (?:live|do) without\b|\bi forget\b|\bnot (?:only|just)\b|\b(?:not|never) (?:too )?far\b|\bif not\b|\bwhy not\b/g;
const REJECTION_PATTERN =
  /^,? ?(?:(?:is|are|'s|was|would be|feels|seems) (?:\w+ ){0,2}(?:too|out|not)\b|(?:isn't|aren't|won't|wouldn't|doesn't)\b)/;
const CLAUSE_BOUNDARY_PATTERN =
  /(?<!any(?:where|thing)) (?:but|however|although|though|because|(?<!not |n't )so) |[;:] |(?:,| and) (?=(?:i(?! mean)|we|it|she|he|they|my|our|just|only)\b)/;

export const normalizeSpeech = (text: string) =>
  convertSpokenNumbers(foldText(text).replace(/\b-(?=[a-z])/g, ' ')).replace(/\bone\b/g, '1');

/** The statements of a transcript. An unanswered or open question states nothing, and gives its answer context. */
export async function getSentences(segments: readonly TranscriptSegment[]): Promise<Sentence[]> {
  const segmentUtterances = await mapInSlices(segments, ({ text, startMs, speaker }) =>
    splitSentences(text).map((quote) => {
      const normalizedText = normalizeSpeech(quote);
      return {
        quote,
        text: normalizedText,
        startMs,
        speaker,
        isQuestion: QUESTION_PATTERN.test(normalizedText),
      };
    }),
  );
  const utterances = segmentUtterances.flat().filter(({ text }) => !HESITATION_PATTERN.test(text));
  return utterances.flatMap(({ isQuestion, ...utterance }, index) => {
    const reply = utterances[index + 1];
    if (!isQuestion) {
      const previous = utterances[index - 1];
      const isAnswer = previous && (previous.isQuestion || PROMPT_PATTERN.test(previous.text));
      return { ...utterance, question: isAnswer ? previous.text : '', isDenied: false };
    }
    const isDenied = DENIAL_PATTERN.test(reply?.text ?? '');
    if (!reply || (!isDenied && !AGREEMENT_PATTERN.test(reply.text))) return [];
    return {
      ...utterance,
      quote: `${utterance.quote} ${reply.quote}`,
      speaker: reply.speaker,
      question: '',
      isDenied,
    };
  });
}

export function splitClauses(text: string): string[] {
  return text.split(CLAUSE_BOUNDARY_PATTERN);
}

export function hasNegation(text: string): boolean {
  return NEGATION_PATTERN.test(text.replace(FALSE_NEGATION_PATTERN, ''));
}

/** Whether a clause rejects the mention between `prefix` and `suffix`: "not Riverside", "Riverside is too far". */
export function isMentionNegated(prefix: string, suffix: string): boolean {
  // In "not Downtown, Riverside is our first choice" the mention is the subject of a new statement.
  const isNewSubject = prefix.endsWith(', ') && /^ (?:is|are|would)\b/.test(suffix);
  return (!isNewSubject && hasNegation(prefix)) || REJECTION_PATTERN.test(suffix);
}
