import type { TranscriptSegment } from '@cuemark/domain';
import { scoreClarity } from './clarity';
import { removeLeadIn } from './disfluencies';
import { formatSentence, removeEndPunctuation } from './formatting';
import { FUNCTION_WORDS } from './lexicon';
import { extractNounPhrases, tagTokens, type NounPhrase, type Token } from './tokens';
import { buildUtterances, type Utterance } from './utterances';
import { extractStems, splitWords } from './words';

/** `text` is the display form: capitalised, punctuated and without its lead-in. */
export interface Sentence extends Utterance {
  index: number;
  /** With the lead-in ("Okay, so", "Yes,"), which signals topic changes and replies. */
  spokenText: string;
  tokens: Token[];
  stems: ReadonlySet<string>;
  phrases: NounPhrase[];
  isQuestion: boolean;
  clarity: number;
}

const MIN_ENGLISH_FUNCTION_WORD_SHARE = 0.2;
const INVERTED_START =
  /^(?:(?:what|which|how|when|where|who|why)(?: \w+)? )?(?:do|does|did|can|could|would|should|shall|will|is|are|have|has)(?:n't)? (?:I|we|you|they|there|he|she)\b/i;
const TRAILING_CONJUNCTION = /(?:,? (?:and|but|or|because|and so|and then)){1,3}[.,]?$/;

function isEnglishTranscript(segments: TranscriptSegment[]): boolean {
  const words = segments.flatMap(({ text }) => splitWords(text));
  const functionWords = words.filter(
    (word) => FUNCTION_WORDS.has(word.replace(/'.*/, '')) || /^(?:uh|okay|yeah)$/.test(word),
  );
  return functionWords.length >= Math.floor(words.length * MIN_ENGLISH_FUNCTION_WORD_SHARE);
}

/** The grammar rules are English; in another language every sentence is quoted unchanged and untagged. */
export function buildSentences(segments: TranscriptSegment[]): Sentence[] {
  const isEnglish = isEnglishTranscript(segments);
  return buildUtterances(segments, isEnglish).map((utterance, index) => {
    const body = isEnglish ? removeLeadIn(utterance.text).replace(TRAILING_CONJUNCTION, '') : utterance.text;
    const text = formatSentence(INVERTED_START.test(body) ? `${removeEndPunctuation(body)}?` : body);
    const tokens = isEnglish && text ? tagTokens(text) : [];
    const wordCount = splitWords(utterance.text).length;
    return {
      ...utterance,
      index,
      text,
      spokenText: utterance.text,
      tokens,
      stems: extractStems(text),
      phrases: extractNounPhrases(tokens),
      isQuestion: /[?？]$/.test(text),
      clarity: isEnglish
        ? scoreClarity(text, tokens, Math.max(0, utterance.spokenWordCount - wordCount))
        : Math.min(1, wordCount / 8),
    };
  });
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
