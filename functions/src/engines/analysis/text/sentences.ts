import { countOccurrences, splitWords, type TranscriptSegment } from '@cuemark/domain';
import { isEnglishTranscript } from '../../common/isEnglishTranscript';
import { scoreClarity, type SpeechStyle } from './clarity';
import { removeLeadIn } from './disfluencies';
import { formatSentence, removeEndPunctuation } from './formatting';
import { hasRestart, removeTruncatedWords } from './restarts';
import { isProcedural } from './smallTalk';
import { extractNounPhrases, tagTokens, type NounPhrase, type Token } from './tokens';
import { buildUtterances, hasIncompleteEnd, type Utterance } from './utterances';
import { extractStems } from './words';

/** A whole sentence. `text` is its display form: capitalised, punctuated and without its lead-in. */
export interface Sentence extends Utterance {
  index: number;
  /** With the lead-in ("Okay, so", "Yes,"), which signals topic changes and replies. */
  spokenText: string;
  tokens: Token[];
  stems: ReadonlySet<string>;
  phrases: NounPhrase[];
  isQuestion: boolean;
  isProcedural: boolean;
  /** Number of fillers and repeated words that were removed. */
  disfluencyCount: number;
  style: SpeechStyle;
  clarity: number;
}

/** The tokens of sentences, by their `text`. */
export type TaggedSentences = ReadonlyMap<string, Token[]>;

const MAX_DISFLUENT_SHARE = 0.25;
// A few sentences are too small a sample to call a transcript disfluent.
const DISFLUENT_SENTENCE_ALLOWANCE = 3;
const INVERTED_START =
  /^(?:(?:what|which|how|when|where|who|why)(?: \w+)? )?(?:do|does|did|can|could|would|should|shall|will|is|are|have|has)(?:n't)? (?:I|we|you|they|there|he|she|anyone)\b/i;
const TRAILING_CONJUNCTION = /(?:,? (?:and|and so|and then)){1,3}[.,]?$/;

function formatEnglishSentence(spokenText: string): string {
  const text = removeTruncatedWords(removeLeadIn(spokenText).replace(TRAILING_CONJUNCTION, ''));
  return formatSentence(INVERTED_START.test(text) ? `${removeEndPunctuation(text)}?` : text);
}

/** A sentence that the recogniser doubts becomes empty, so that its neighbours do not become adjacent. */
function parseUtterance(
  { isDoubtful, ...utterance }: Utterance,
  isEnglish: boolean,
  taggedSentences?: TaggedSentences,
) {
  const spokenText = isDoubtful ? '' : utterance.text;
  const text = isEnglish ? formatEnglishSentence(spokenText) : formatSentence(spokenText);
  return {
    ...utterance,
    text,
    spokenText,
    tokens: isEnglish && text ? (taggedSentences?.get(text) ?? tagTokens(text)) : [],
    disfluencyCount: Math.max(0, utterance.spokenWordCount - splitWords(utterance.text).length),
  };
}

function measureSpeechStyle(sentences: ReturnType<typeof parseUtterance>[]): SpeechStyle {
  const statements = sentences.filter(({ tokens }) => tokens.length >= 6);
  const disfluentCount = statements.filter(
    ({ text, disfluencyCount }) => disfluencyCount > 0 || hasRestart(text) || hasIncompleteEnd(text),
  ).length;
  return {
    isFluent: disfluentCount <= DISFLUENT_SENTENCE_ALLOWANCE + MAX_DISFLUENT_SHARE * statements.length,
    wordCounts: countOccurrences(sentences.flatMap(({ tokens }) => tokens.map(({ word }) => word))),
  };
}

function parseSegments(segments: TranscriptSegment[], taggedSentences?: TaggedSentences) {
  const isEnglish = isEnglishTranscript(segments);
  const sentences = buildUtterances(segments, isEnglish).map((utterance) =>
    parseUtterance(utterance, isEnglish, taggedSentences),
  );
  return { isEnglish, sentences };
}

/** Tags ahead of `buildSentences`. Most sentences are the same whichever speakers the segments then have. */
export function tagSentences(segments: TranscriptSegment[]): TaggedSentences {
  const sentences = parseSegments(segments).sentences.filter(({ tokens }) => tokens.length > 0);
  return new Map(sentences.map(({ text, tokens }) => [text, tokens]));
}

/** The rules are English; in another language every sentence is quoted unchanged and untagged. */
export function buildSentences(segments: TranscriptSegment[], taggedSentences?: TaggedSentences): Sentence[] {
  const { isEnglish, sentences } = parseSegments(segments, taggedSentences);
  const style = measureSpeechStyle(sentences);
  return sentences.map((sentence, index) => ({
    ...sentence,
    index,
    stems: extractStems(sentence.text),
    phrases: extractNounPhrases(sentence.tokens),
    isQuestion: /[?？]$/.test(sentence.text),
    isProcedural: isProcedural(sentence.text),
    style,
    clarity: isEnglish ? scoreClarity(sentence, style) : Math.min(1, splitWords(sentence.text).length / 8),
  }));
}

/** The sentences from `startOffset` to `endOffset` (inclusive) relative to `sentence`. */
export function getNeighbors<Element extends Sentence>(
  sentences: Element[],
  { index }: Sentence,
  startOffset: number,
  endOffset: number,
): Element[] {
  return sentences.slice(Math.max(0, index + startOffset), Math.max(0, index + endOffset + 1));
}
