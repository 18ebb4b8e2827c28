import type { AiItem } from '@cuemark/domain';
import { z } from 'zod';
import { estimateTokenCount, getDataTokenLimit, truncateToTokens } from '../../languageModel';
import { type ChapterFinding, MAX_LIST_LENGTH, sortByTime } from '../findings';
import { formatTitle } from '../text/formatting';
import { labelSchema, numberSchema, sentenceSchema } from './evidence';
import type { Candidate, Topic } from './extractCandidates';
import { ignoreUnusableReply } from './optionalRequests';
import { createOutlineInstructions } from './prompts';
import type { Recording } from './recording';

const replySchema = z.object({
  title: labelSchema,
  overview: z.string().max(700),
  headline: sentenceSchema,
  continued: z.array(numberSchema).max(40).default([]),
  recap: z
    .array(z.object({ topic: numberSchema, text: sentenceSchema }))
    .max(6)
    .default([]),
});

const MAX_REPLY_TOKEN_COUNT = 1200;
const MAX_OUTCOME_COUNT = 12;
const MAX_VIEW_COUNT = 10;
const MAX_KEY_POINT_COUNT = 4;

/** Merges each topic that continues the one before it, and gives each chapter its end and key points. */
function buildChapters(
  topics: readonly Topic[],
  continuedNumbers: readonly number[],
  rankedPoints: readonly AiItem[],
  lastEndMs: number,
): ChapterFinding[] {
  const chapters: Topic[] = [];
  for (const [index, topic] of topics.entries()) {
    const chapter = chapters.at(-1);
    const isContinued = continuedNumbers.includes(index + 1) || topic.text === chapter?.text;
    if (!chapter || (!isContinued && chapters.length < MAX_LIST_LENGTH)) chapters.push({ ...topic });
    else if (!chapter.summary.includes(topic.summary))
      chapter.summary = `${chapter.summary} ${topic.summary}`.trim();
  }
  return chapters.map((chapter, index) => {
    const endMs = chapters[index + 1]?.startMs ?? lastEndMs;
    const keyPoints = rankedPoints.filter(({ startMs }) => startMs >= chapter.startMs && startMs < endMs);
    return {
      ...chapter,
      text: formatTitle(chapter.text),
      endMs,
      keyPoints: keyPoints.slice(0, MAX_KEY_POINT_COUNT),
    };
  });
}

/** Writes what concerns the whole recording, from its topics and its reconciled items. */
export async function writeOutline(
  { model, contextTokenCount, description, input }: Recording,
  topics: readonly Topic[],
  rankedItems: readonly Candidate[],
) {
  const request = { instructions: createOutlineInstructions(input), maxTokenCount: MAX_REPLY_TOKEN_COUNT };
  const outcomes = rankedItems
    .filter(({ kind, isDoubtful }) => kind !== 'view' && !isDoubtful)
    .slice(0, MAX_OUTCOME_COUNT)
    .map(({ kind, text }) => `${kind}: ${text}`);
  const views = sortByTime(
    rankedItems.filter(({ kind, isDoubtful }) => kind === 'view' && !isDoubtful).slice(0, MAX_VIEW_COUNT),
  ).map(({ text }) => text);
  const background = { type: description.type, client: description.client, outcomes, views };
  const topicTokenCount =
    (getDataTokenLimit(contextTokenCount, request) - estimateTokenCount(background)) / topics.length;
  const data = {
    ...background,
    topics: topics.map(({ text, summary }, index) =>
      truncateToTokens(`${index + 1} ${text}: ${summary}`, topicTokenCount - 2),
    ),
  };
  const reply =
    topics.length + outcomes.length > 0
      ? await model
          .generateJson({ ...request, data, schema: replySchema, allowsPartialReply: true })
          .catch(ignoreUnusableReply)
      : null;

  const lastEndMs = input.segments.reduce((maximum, { endMs }) => Math.max(maximum, endMs), 0);
  const points = rankedItems.filter(({ kind }) => kind === 'point');
  return {
    title: reply?.title.trim() || topics[0]?.text || '',
    overview: reply?.overview ?? '',
    headline: reply?.headline ?? '',
    recap: [...new Map(reply?.recap.map(({ topic, text }) => [text, topics[topic - 1]]))].flatMap(
      ([text, topic]): AiItem | [] => (topic ? { ...topic, text } : []),
    ),
    chapters: buildChapters(topics, reply?.continued ?? [], points, lastEndMs),
  };
}
