import { sumBy } from '@cuemark/domain';
import { removeDisfluencies, removeLeadIn } from '../../analysis/text/disfluencies';
import { formatList, formatSentence } from '../../analysis/text/formatting';
import { type AnswerLine, createRecordLine, type Findings } from '../answer';
import { citePassage } from '../evidence';
import type { Passage, Source } from '../knowledge';
import { type Query, SPEECH_VERB_PATTERN } from './query';
import type { Hit } from './rankPassages';
import { containsStems, splitStems } from './stems';

/** A hit below this fraction of the best score adds length and no information. */
const MIN_RELATIVE_SCORE = 0.5;
/** The same, once the best hit holds the amount, date or definition that was asked for. */
const MIN_RELATIVE_VALUE_SCORE = 0.85;
/** With fewer stems beyond the question's, a sentence is a heading or a label and needs its successor. */
const MIN_NEW_STEM_COUNT = 2;
const VALUE_QUESTION_PATTERN = /^(?:when (?:is|was|will)|how (?:much|many))\b/i;
const CONTINUATION_PATTERN = /^(?:it|that|they|this|he|she|but|because)\b/i;

/** The best sentence, extended to those that add another term or that complete it. */
function selectSentences({ text, kind }: Passage, { terms, valuePattern }: Query): string[] {
  const sentences = text.split('\n').map((sentence, index) => {
    const matchedTerms = terms.filter(({ stem }) => containsStems(sentence, [stem]));
    const score = sumBy(matchedTerms, ({ weight }) => weight) * (valuePattern?.test(sentence) ? 1.5 : 1);
    return { sentence, index, matchedTerms, score };
  });
  const best = sentences.reduce((left, right) => (right.score > left.score ? right : left));
  const indexes = sentences
    .filter(
      ({ score, matchedTerms }) =>
        score === best.score ||
        matchedTerms.some((term) => term.isRequired && !best.matchedTerms.includes(term)),
    )
    .map(({ index }) => index);
  const lines = sentences.map(({ sentence }) => sentence);
  let startIndex = Math.min(...indexes);
  let endIndex = Math.max(...indexes) + 1;
  const lastSentence = lines[endIndex - 1] ?? '';
  const newStemCount = splitStems(lastSentence).filter(
    (stem) => !terms.some((term) => term.stem === stem),
  ).length;
  const isIncomplete =
    newStemCount < (kind === 'speech' ? MIN_NEW_STEM_COUNT : 1) || /[?:]$/.test(lastSentence);
  if (isIncomplete || CONTINUATION_PATTERN.test(lines[endIndex] ?? '')) endIndex++;
  if (startIndex > 0 && CONTINUATION_PATTERN.test(lines[startIndex] ?? '')) startIndex--;
  return lines.slice(startIndex, endIndex);
}

export function quotePassage(
  source: Source,
  passage: Passage,
  sentences = passage.text.split('\n'),
): AnswerLine {
  const evidence = citePassage(source, passage);
  if (passage.kind === 'field') return createRecordLine(evidence, [passage.text]);
  if (passage.kind === 'speech') {
    const quote = `“${formatSentence(removeDisfluencies(sentences.join(' ')))}”`;
    return { text: passage.speaker ? `${passage.speaker}: ${quote}` : quote, evidence: [evidence] };
  }
  const text = sentences.join('\n').replace(/(?<![.?!:])\n/g, ' · ');
  return { text: passage.kind === 'text' ? `“${text}”` : text, evidence: [evidence] };
}

function quoteHit({ source, passage, reply }: Hit, query: Query): AnswerLine {
  const [firstSentence = '', ...otherSentences] = selectSentences(passage, query);
  const isSpeech = passage.kind === 'speech';
  const sentences = [
    (isSpeech && !/^(?:yes|no)\b/i.test(firstSentence) && removeLeadIn(firstSentence)) || firstSentence,
    ...otherSentences,
  ];
  const endsWithQuestion = isSpeech && passage.text.endsWith('?') && sentences.at(-1)?.endsWith('?');
  const line = quotePassage(source, passage, sentences);
  return reply && endsWithQuestion
    ? { ...line, text: `${line.text} ${quotePassage(source, reply).text}` }
    : line;
}

function describeShortfall({ missingWords, isByNamedSpeaker }: Hit, { person }: Query): string | null {
  const words = [...new Set(missingWords)].map((word) => `“${word}”`);
  if (words.length > 0) return `This is the closest I found. It doesn't mention ${formatList(words)}.`;
  return person && isByNamedSpeaker === false
    ? `I couldn't find that in ${person}'s words. This is the closest:`
    : null;
}

/** The answer without a language model. Null when no passage supports one. */
export function quoteHits(allHits: readonly Hit[], query: Query): Findings | null {
  const supportedHits = allHits.filter(({ isSupported }) => isSupported);
  const speakerHits = supportedHits.filter(({ isByNamedSpeaker }) => isByNamedSpeaker);
  const hits = speakerHits.length > 0 ? speakerHits : supportedHits;
  const [bestHit] = hits;
  if (!bestHit) return null;

  const isFactFound =
    !SPEECH_VERB_PATTERN.test(query.question) && query.valuePattern?.test(bestHit.passage.text);
  const minScore = bestHit.score * (isFactFound ? MIN_RELATIVE_VALUE_SCORE : MIN_RELATIVE_SCORE);
  const relevantHits = hits.filter(({ score }) => score >= minScore);
  // A reply is quoted with its question.
  const replies = relevantHits.filter(({ passage }) => passage.text.endsWith('?')).map(({ reply }) => reply);
  const lines = relevantHits
    .filter(({ passage }, index) => index === 0 || !replies.includes(passage))
    .map((hit) => quoteHit(hit, query));
  const lacksValue =
    VALUE_QUESTION_PATTERN.test(query.question) && !lines.some(({ text }) => query.valuePattern?.test(text));
  return {
    heading: describeShortfall(bestHit, query) ?? (lacksValue ? 'This is the closest I found:' : null),
    lines,
  };
}
