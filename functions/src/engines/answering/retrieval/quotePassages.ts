import { splitStems, sumBy } from '@cuemark/domain';
import { removeLeadIn } from '../../analysis/text/disfluencies';
import { formatList } from '../../analysis/text/formatting';
import { type AnswerLine, createTextLine, type Findings } from '../answer';
import { quotePassage } from '../evidence';
import type { Knowledge, Passage } from '../knowledge';
import { CONTINUATION_PATTERN } from './answerTypes';
import { parseQuestion, type Query } from './query';
import type { Hit } from './rankPassages';
import { restrictSources } from './restrictSources';
import { searchPassages } from './searchPassages';
import { countTerm } from './termFrequencies';

/** A hit below this fraction of the best score adds length and no information. */
const MIN_RELATIVE_SCORE = 0.5;
/** The same, once the best hit holds the amount, date or definition that was asked for. */
const MIN_RELATIVE_VALUE_SCORE = 0.85;
/** With fewer stems beyond the question's, a sentence is a heading or a label and needs its successor. */
const MIN_NEW_STEM_COUNT = 2;
const PAGE_SIZE = 3;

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

function quoteHit({ source, passage, completion }: Hit, query: Query): AnswerLine {
  const [firstSentence = '', ...otherSentences] = selectSentences(passage, query);
  const hasLeadIn = passage.kind === 'speech' && !/^(?:yes|no)\b/i.test(firstSentence);
  const sentences = [(hasLeadIn && removeLeadIn(firstSentence)) || firstSentence, ...otherSentences];
  // A completion follows on from the last sentence, unless it supplies the requested value.
  const isRelevant =
    passage.text.endsWith(sentences.at(-1)?.slice(1) ?? '') ||
    completion.some((next) => query.valuePattern?.test(next.text));
  const { text, evidence } = quotePassage(source, passage, sentences);
  const laterTexts = isRelevant ? completion.map((next) => quotePassage(source, next).text) : [];
  return { text: [text, ...laterTexts].join(' '), evidence };
}

function quoteHits(hits: readonly Hit[], bestHit: Hit, query: Query): AnswerLine[] {
  const isFactFound = !query.isAboutSpeech && query.valuePattern?.test(bestHit.passage.text);
  const minScore = bestHit.score * (isFactFound ? MIN_RELATIVE_VALUE_SCORE : MIN_RELATIVE_SCORE);
  const quotedPassages = new Set<Passage>();
  // A summary line repeats the speech that it quotes.
  const isQuoted = (passage: Passage) =>
    quotedPassages.has(passage) ||
    (passage.kind === 'summary' && [...quotedPassages].some(({ text }) => passage.text.includes(text)));
  return hits.flatMap((hit) => {
    const passages = [hit.passage, ...hit.completion];
    if (hit.score < minScore || passages.some(isQuoted)) return [];
    for (const passage of passages) quotedPassages.add(passage);
    return quoteHit(hit, query);
  });
}

/** Without a language model, nothing can tell that a passage answers the question, so the heading does not claim it. */
export async function quotePassages(
  knowledge: Knowledge,
  typedQuestion: string,
  resultOffset: number,
): Promise<Findings> {
  const { question, subjects, sources, restrictSource } = restrictSources(knowledge, typedQuestion);
  const query = parseQuestion(question, subjects);
  const hits = await searchPassages({ ...knowledge, sources: sources.map(restrictSource) }, query);
  const [bestHit] = hits;
  if (!bestHit) return { lines: [] };

  const quotations = quoteHits(hits, bestHit, query);
  const page = quotations.slice(resultOffset, resultOffset + PAGE_SIZE);
  const missingWords = formatList([...new Set(bestHit.missingWords)].map((word) => `“${word}”`));
  const heading = `I found ${page.length === 1 ? 'this passage' : 'these passages'}${missingWords && `, without ${missingWords}`}:`;
  const resultCount = resultOffset + page.length;
  return {
    lines: page.length > 0 ? [createTextLine(heading), ...page] : [],
    resultCount,
    remainingCount: Math.max(0, quotations.length - resultCount),
  };
}
