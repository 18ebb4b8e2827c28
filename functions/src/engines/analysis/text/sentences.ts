import { countOccurrences, splitWords, type TranscriptSegment } from '@cuemark/domain';
import { isEnglishTranscript } from '../../common/isEnglishTranscript';
import { scoreClarity, type SpeechStyle } from './clarity';
import { splitClauses, type Clause, type Syntax } from './clauses';
import { removeLeadIn } from './disfluencies';
import { formatSentence, removeEndPunctuation } from './formatting';
import { hasAbandonedPhrase, hasRestart, removeTruncatedWords } from './restarts';
import { isProcedural } from './smallTalk';
import { extractNounPhrases, tagTokens, type NounPhrase, type Token } from './tokens';
import { buildUtterances, locateClause, type Utterance } from './utterances';
import { extractStems } from './words';

/** `text` is the display form: capitalised, punctuated and without its lead-in. */
export interface Sentence extends Omit<Utterance, 'sources' | 'isPunctuated'> {
  index: number;
  /** With the lead-in ("Okay, so", "Yes,"), which signals topic changes and replies. */
  spokenText: string;
  tokens: Token[];
  stems: ReadonlySet<string>;
  phrases: NounPhrase[];
  isQuestion: boolean;
  isProcedural: boolean;
  /** Short and said without a disfluency, so an explicit decision or task in it is kept even if it does not parse. */
  isClean: boolean;
  syntax: Syntax;
  style: SpeechStyle;
  clarity: number;
}

const MAX_FLUENT_FAILURE_SHARE = 0.25;
// A few sentences are too small a sample to call a transcript disfluent.
const FLUENT_FAILURE_ALLOWANCE = 3;
const MAX_CLEAN_TOKEN_COUNT = 18;
const RUN_ON_TOKEN_COUNT = 30;
const INVERTED_START =
  /^(?:(?:what|which|how|when|where|who|why)(?: \w+)? )?(?:do|does|did|can|could|would|should|shall|will|is|are|have|has)(?:n't)? (?:I|we|you|they|there|he|she)\b/i;
const TRAILING_CONJUNCTION = /(?:,? (?:and|but|or|because|and so|and then)){1,3}[.,]?$/;

function splitUtterance(utterance: Utterance, isEnglish: boolean) {
  const body = isEnglish ? removeLeadIn(utterance.text).replace(TRAILING_CONJUNCTION, '') : utterance.text;
  const text = formatSentence(isEnglish ? removeTruncatedWords(body) : body);
  const bodyOffset = utterance.text.indexOf(body);
  const tokens = isEnglish && text ? tagTokens(text) : [];
  const isPunctuated = utterance.isPunctuated && (tokens.length < RUN_ON_TOKEN_COUNT || text.includes(','));
  const clauses: Clause[] =
    tokens.length > 0
      ? splitClauses(text, tokens, isPunctuated)
      : [{ text, leadIn: '', tokens, syntax: 'fragment' }];
  return clauses.map((clause, index) => {
    const spokenPrefix = index === 0 ? utterance.text.slice(0, bodyOffset) : clause.leadIn;
    const share = clause.tokens.length / tokens.length || 1;
    return {
      ...clause,
      ...locateClause(utterance, index === 0 ? 0 : (clause.tokens[0]?.offset ?? 0) + bodyOffset),
      speaker: utterance.speaker,
      endMs: utterance.endMs,
      text: formatSentence(
        INVERTED_START.test(clause.text) ? `${removeEndPunctuation(clause.text)}?` : clause.text,
      ),
      spokenText: clauses.length === 1 ? utterance.text : spokenPrefix + clause.text,
      spokenWordCount: Math.round(utterance.spokenWordCount * share),
    };
  });
}

function measureSpeechStyle(clauses: Clause[]): SpeechStyle {
  const statements = clauses.filter(({ text, tokens }) => tokens.length >= 6 && !text.endsWith('?'));
  const failureCount = statements.filter(({ syntax }) => syntax !== 'complete').length;
  const isMostlyFragments = failureCount > Math.max(FLUENT_FAILURE_ALLOWANCE, statements.length / 2);
  return {
    isFluent:
      !isMostlyFragments &&
      failureCount <= FLUENT_FAILURE_ALLOWANCE + MAX_FLUENT_FAILURE_SHARE * statements.length,
    wordCounts: countOccurrences(clauses.flatMap(({ tokens }) => tokens.map(({ word }) => word))),
  };
}

/** The grammar rules are English; in another language every sentence is quoted unchanged and untagged. */
export function buildSentences(segments: TranscriptSegment[]): Sentence[] {
  const isEnglish = isEnglishTranscript(segments);
  const clauses = buildUtterances(segments, isEnglish).flatMap((utterance) =>
    splitUtterance(utterance, isEnglish),
  );
  const style = measureSpeechStyle(clauses);
  return clauses.map((clause, index) => ({
    ...clause,
    index,
    stems: extractStems(clause.text),
    phrases: extractNounPhrases(clause.tokens),
    isQuestion: /[?？]$/.test(clause.text),
    isClean:
      clause.tokens.length <= MAX_CLEAN_TOKEN_COUNT &&
      !/,.*,/.test(clause.text) &&
      clause.spokenWordCount <= splitWords(clause.spokenText).length &&
      !hasAbandonedPhrase(clause.text) &&
      !hasRestart(clause.text, clause.tokens, style.wordCounts),
    isProcedural: isProcedural(clause.text),
    style,
    clarity: isEnglish ? scoreClarity(clause, style) : Math.min(1, splitWords(clause.text).length / 8),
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
