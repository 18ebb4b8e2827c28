import { type AiItem, splitWords } from '@cuemark/domain';
import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';
import type { AnalysisInput } from '../analyzer';
import { extractChapters } from '../extractive/chapters';
import { rankSentences } from '../extractive/salience';
import { buildMarkerSection } from '../extractive/summary';
import { findRecordingSubject } from '../extractive/titles';
import { MAX_LIST_LENGTH, sampleEvenly, sortByTime, type ChapterFinding, type Findings } from '../findings';
import { SECTION_HEADINGS } from '../summarySections';
import { formatTitle } from '../text/formatting';
import { removeDuplicates } from '../text/words';
import { estimateTokenCount, formatChunk, mapChunks, splitChunks, type Chunk } from './chunks';
import { containsWords, groundClaims, isAffirmed, isSupported, type GroundedItem } from './evidence';
import type { JsonGenerator } from './generator';
import {
  ANALYSIS_INSTRUCTIONS,
  createAnalysisSchema,
  OVERVIEW_INSTRUCTIONS,
  overviewSchema,
} from './prompts';

const MAX_SECTION_LENGTH = 20;
const MAX_KEY_POINT_COUNT = 4;

function getSupportedPhrase(phrase: string | null, { evidence }: GroundedItem): string | null {
  const words = splitWords(phrase ?? '');
  return words.length > 0 && containsWords(evidence, words) ? phrase : null;
}

async function analyzeChunk(
  generator: JsonGenerator,
  chunk: Chunk,
  input: AnalysisInput,
  markedIds: ReadonlySet<string>,
) {
  const response = await generator.generateJson(ANALYSIS_INSTRUCTIONS, createAnalysisSchema(input.scenario), {
    scenario: input.scenario,
    headings: SECTION_HEADINGS[input.scenario],
    markedSegments: chunk.flatMap(({ id }, index) => (markedIds.has(id) ? index : [])),
    transcript: formatChunk(chunk),
  });
  const chapters = response.chapters.sort((left, right) => left.firstSegment - right.firstSegment);
  return {
    chapters: chapters.flatMap(({ firstSegment, title, summary }, index) => {
      const passage = chunk.slice(index === 0 ? 0 : firstSegment, chapters[index + 1]?.firstSegment);
      if (!passage[0] || !title.trim() || !isSupported(`${title} ${summary}`, passage)) return [];
      return { text: formatTitle(title), summary, startMs: passage[0].startMs, segmentIds: [passage[0].id] };
    }),
    points: groundClaims(response.points, chunk),
    decisions: groundClaims(response.decisions, chunk).filter(isAffirmed),
    todos: groundClaims(response.todos, chunk)
      .filter(isAffirmed)
      .map((todo) => ({
        ...todo,
        owner: getSupportedPhrase(todo.owner, todo),
        dueDate: resolveDueDate(getSupportedPhrase(todo.deadline, todo) ?? '', input),
      })),
    openIssues: groundClaims(response.openIssues, chunk),
    viewpoints: groundClaims(response.viewpoints, chunk)
      .filter(({ holder, evidence }) => evidence.some(({ speaker }) => speaker === holder))
      .map((viewpoint) => ({ ...viewpoint, speaker: viewpoint.holder })),
  };
}

/** Merges a topic that continues across a chunk boundary, and gives each chapter its end and key points. */
function completeChapters(
  drafts: (AiItem & { summary: string })[],
  points: AiItem[],
  lastEndMs: number,
): ChapterFinding[] {
  const chapters = sampleEvenly(
    drafts.filter(({ text }, index) => text !== drafts[index - 1]?.text),
    MAX_LIST_LENGTH,
  );
  return chapters.map((chapter, index) => {
    const endMs = chapters[index + 1]?.startMs ?? lastEndMs;
    const keyPoints = points.filter(({ startMs }) => startMs >= chapter.startMs && startMs < endMs);
    return { ...chapter, endMs, keyPoints: sampleEvenly(keyPoints, MAX_KEY_POINT_COUNT) };
  });
}

export async function generateFindings(generator: JsonGenerator, input: AnalysisInput): Promise<Findings> {
  const sentences = rankSentences(input);
  const markerSection = buildMarkerSection(sentences);
  const markedIds = new Set(markerSection.items.flatMap(({ segmentIds }) => segmentIds));
  const parts = await mapChunks(splitChunks(input.segments, generator.maxDataTokenCount), (chunk) =>
    analyzeChunk(generator, chunk, input, markedIds),
  );
  const mergeItems = <Item extends AiItem>(
    getItems: (part: (typeof parts)[number]) => Item[],
    getGroup?: (item: Item) => unknown,
  ) => removeDuplicates(sortByTime(parts.flatMap(getItems)), getGroup);

  const points = mergeItems((part) => part.points);
  const lastEndMs = input.segments.reduce((maximum, { endMs }) => Math.max(maximum, endMs), 0);
  const drafts = parts.flatMap((part) => part.chapters);
  const chapters =
    drafts.length > 0 ? completeChapters(drafts, points, lastEndMs) : extractChapters(sentences);

  const outline = chapters.map(({ text, summary }) => ({ title: text, summary }));
  const outlineLength = Math.floor(
    (outline.length * generator.maxDataTokenCount) / estimateTokenCount(outline),
  );
  const { title, overview } = await generator.generateJson(OVERVIEW_INSTRUCTIONS, overviewSchema, {
    scenario: input.scenario,
    chapters: sampleEvenly(outline, outlineLength),
  });
  const subject = isSupported(title, input.segments) ? title : findRecordingSubject(sentences);
  const sections = SECTION_HEADINGS[input.scenario].map((heading) => ({
    heading,
    items: sampleEvenly(
      points.filter((point) => point.heading === heading),
      MAX_SECTION_LENGTH,
    ),
  }));
  return {
    analyzer: 'languageModel',
    title: subject && formatTitle(subject),
    overview: isSupported(overview, input.segments) ? overview : '',
    sections: [...sections, markerSection],
    chapters,
    decisions: mergeItems((part) => part.decisions),
    todos: mergeItems(
      (part) => part.todos,
      ({ owner }) => owner,
    ),
    openIssues: sampleEvenly(
      mergeItems((part) => part.openIssues),
      MAX_SECTION_LENGTH,
    ),
    viewpoints: mergeItems(
      (part) => part.viewpoints,
      ({ speaker }) => speaker,
    ),
  };
}
