import { splitStems, sumBy } from '@cuemark/domain';
import { removeDisfluencies, removeLeadIn } from '../../analysis/text/disfluencies';
import { formatList, formatSentence } from '../../analysis/text/formatting';
import { type AnswerLine, createRecordLine, type Findings } from '../answer';
import { citePassage } from '../evidence';
import type { Passage, Source } from '../knowledge';
import { CONTINUATION_PATTERN } from './answerTypes';
import type { Query } from './query';
import type { Hit } from './rankPassages';
import { countTerm } from './termFrequencies';

/** A hit below this fraction of the best score adds length and no information. */
const MIN_RELATIVE_SCORE = 0.5;
/** The same, once the best hit holds the amount, date or definition that was asked for. */
const MIN_RELATIVE_VALUE_SCORE = 0.85;
/** With fewer stems beyond the question's, a sentence is a heading or a label and needs its successor. */
const MIN_NEW_STEM_COUNT = 2;
const VALUE_QUESTION_PATTERN = /^(?:when (?:is|was|will)|how (?:much|many))\b/i;

/** The best sentence, extended to those that add another term or that complete it. */
function selectSentences({ text, kind }: Passage, { terms, valuePattern }: Query): string[] {
  const sentences = text.split('\n').map((sentence, index) => {
    const matchedTerms = terms.filter((term) => countTerm(sentence, splitStems(sentence), term) > 0);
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
    (stem) => !terms.some(({ weightByVariant }) => weightByVariant.has(stem)),
  ).length;
  const isIncomplete =
    newStemCount < (kind === 'speech' ? MIN_NEW_STEM_COUNT : 1) || /[?:]$/.test(lastSentence);
  if (isIncomplete || CONTINUATION_PATTERN.test(lines[endIndex] ?? '')) endIndex++;
  const valueIndex = lines.findIndex((line, index) => index >= startIndex && valuePattern?.test(line));
  endIndex = Math.max(endIndex, valueIndex + 1);
  // In "Around 380,000. We could go up to 410", the first value explains the second.
  const followsValue = kind === 'speech' && valuePattern?.test(lines[startIndex - 1] ?? '');
  if (startIndex > 0 && (followsValue || CONTINUATION_PATTERN.test(lines[startIndex] ?? ''))) startIndex--;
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

function quoteHit({ source, passage, completion }: Hit, query: Query): AnswerLine {
  const [firstSentence = '', ...otherSentences] = selectSentences(passage, query);
  const isSpeech = passage.kind === 'speech';
  const sentences = [
    (isSpeech && !/^(?:yes|no)\b/i.test(firstSentence) && removeLeadIn(firstSentence)) || firstSentence,
    ...otherSentences,
  ];
  const line = quotePassage(source, passage, sentences);
  // A completion follows on from the last sentence, unless it supplies the requested value.
  const isRelevant =
    passage.text.endsWith(sentences.at(-1)?.slice(1) ?? '') ||
    completion.some(({ text }) => query.valuePattern?.test(text));
  if (!isRelevant) return line;
  return {
    ...line,
    text: [line, ...completion.map((next) => quotePassage(source, next))].map(({ text }) => text).join(' '),
  };
}

function describeShortfall(
  { missingWords, isByNamedSpeaker }: Hit,
  { person, isAboutSpeech }: Query,
): string | null {
  const words = [...new Set(missingWords)].map((word) => `“${word}”`);
  if (words.length > 0) return `This is the closest I found. It doesn't mention ${formatList(words)}.`;
  return person && isAboutSpeech && isByNamedSpeaker === false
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

  const isFactFound = !query.isAboutSpeech && query.valuePattern?.test(bestHit.passage.text);
  const minScore = bestHit.score * (isFactFound ? MIN_RELATIVE_VALUE_SCORE : MIN_RELATIVE_SCORE);
  const relevantHits = hits.filter(({ score }) => score >= minScore);
  const quotedPassages = new Set<Passage>();
  const lines = relevantHits.flatMap((hit) => {
    const passages = [hit.passage, ...hit.completion];
    if (passages.some((passage) => quotedPassages.has(passage))) return [];
    for (const passage of passages) quotedPassages.add(passage);
    return quoteHit(hit, query);
  });
  const lacksValue =
    VALUE_QUESTION_PATTERN.test(query.question) && !lines.some(({ text }) => query.valuePattern?.test(text));
  return {
    heading:
      describeShortfall(bestHit, query) ??
      (lacksValue || bestHit.isParaphrase ? 'This is the closest I found:' : null),
    lines,
  };
}
