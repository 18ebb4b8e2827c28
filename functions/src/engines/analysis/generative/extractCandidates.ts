import { type AiItem, foldText, groupBy } from '@cuemark/domain';
import { z } from 'zod';
import {
  countLineTokens,
  estimateTokenCount,
  formatLine,
  getDataTokenLimit,
  mapChunks,
  splitChunks,
  type TranscriptLine,
} from '../../languageModel';
import { sortByTime, STANCES, type Viewpoint } from '../findings';
import { MARKERS_HEADING, SECTION_HEADINGS } from '../summarySections';
import {
  claimSchema,
  type EvidenceChecker,
  type GroundedItem,
  labelSchema,
  numberSchema,
  sentenceSchema,
} from './evidence';
import { locateMarkers } from './markers';
import { createExtractionInstructions } from './prompts';
import type { Recording } from './recording';

const KIND_BY_LIST = {
  decisions: 'decision',
  todos: 'todo',
  questions: 'question',
  points: 'point',
  views: 'view',
} as const;
const LIST_NAMES = Object.keys(KIND_BY_LIST) as (keyof typeof KIND_BY_LIST)[];

/** An item of the first pass, which reads one chunk at a time. */
export interface Candidate extends GroundedItem {
  kind: (typeof KIND_BY_LIST)[keyof typeof KIND_BY_LIST];
  /** Its index in the reply's list, which has the most important first. */
  listIndex: number;
  owner?: string | null;
  due?: string | null;
  heading?: string;
  stance?: Viewpoint['stance'];
  /** A decision on a detail, as judged against the whole recording. */
  isMinor?: boolean;
}

/** `text` is the title. */
export interface Topic extends AiItem {
  summary: string;
}

export const isOutcome = ({ kind }: Candidate) => kind === 'decision' || kind === 'todo';

/** The lists of a reply are bounded, and a small model overlooks more of a longer chunk. */
const MAX_CHUNK_TOKEN_COUNT = 6000;
const MAX_REPLY_TOKEN_COUNT = 4000;
/** The share of the context window that a full chunk leaves for the reply. */
const MIN_REPLY_SHARE = 0.27;
const MIN_QUOTED_SHARE = 1 / 3;

/** The lists are in order of need: a reply that is cut off is usable once it has reached `points`. */
function createReplySchema(headings: readonly string[]) {
  return z.object({
    names: z.array(z.object({ speaker: labelSchema, name: labelSchema })).max(8),
    topics: z
      .array(z.object({ line: numberSchema, title: labelSchema.min(1), summary: sentenceSchema }))
      .max(5),
    decisions: z.array(claimSchema).max(15),
    todos: z
      .array(claimSchema.extend({ owner: labelSchema.nullable(), due: labelSchema.nullable() }))
      .max(25),
    questions: z.array(claimSchema).max(5),
    points: z.array(claimSchema.extend({ heading: z.enum(headings) })).max(14),
    views: z
      .array(claimSchema.extend({ stance: z.enum(STANCES) }))
      .max(8)
      .default([]),
  });
}

function resolveTopics(
  topics: z.infer<ReturnType<typeof createReplySchema>>['topics'],
  chunk: readonly TranscriptLine[],
): Topic[] {
  const topicByLine = new Map<TranscriptLine, Topic>();
  for (const { line: number, title, summary } of topics.toSorted((left, right) => left.line - right.line)) {
    const line = topicByLine.size === 0 ? chunk[0] : chunk.find((other) => other.number === number);
    const segment = line?.parts[0]?.segment;
    if (!line || !segment || topicByLine.has(line)) continue;
    topicByLine.set(line, { text: title, summary, startMs: segment.startMs, segmentIds: [segment.id] });
  }
  return [...topicByLine.values()];
}

function removeRepetitions(candidates: Candidate[]): Candidate[] {
  const groups = groupBy(candidates, ({ kind, text, owner, speaker }) =>
    JSON.stringify([kind, foldText(text), kind === 'view' ? speaker : owner]),
  );
  return [...groups.values()].flatMap(
    (group) => group.find(({ isDoubtful }) => !isDoubtful) ?? group.slice(0, 1),
  );
}

/** Sends each line once. Of the items whose quotation does not occur, only decisions and to-dos remain. */
export async function extractCandidates(recording: Recording, checker: EvidenceChecker) {
  const { model, contextTokenCount, input, lines } = recording;
  const markersByLine = groupBy(locateMarkers(recording), ({ line }) => line);
  const listMarkers = (line: TranscriptLine) =>
    markersByLine.get(line)?.map(({ label }) => ({ line: line.number, label })) ?? [];
  const headings = [
    ...SECTION_HEADINGS[input.scenario],
    ...(markersByLine.size > 0 ? [MARKERS_HEADING] : []),
  ];
  const instructions = createExtractionInstructions(input, headings);
  const availableTokenCount = getDataTokenLimit(contextTokenCount, { instructions, maxTokenCount: 0 });
  const minReplyTokenCount = Math.floor(contextTokenCount * MIN_REPLY_SHARE);

  async function extractFromChunk(chunk: TranscriptLine[]) {
    const resolveClaim = checker.createClaimResolver(chunk);
    const markedMoments = chunk.flatMap(listMarkers);
    const data = {
      ...recording.describeBackground(chunk),
      ...(markedMoments.length > 0 && { markedMoments }),
      transcript: chunk.map(formatLine),
    };
    const reply = await model.generateJson({
      instructions,
      data,
      maxTokenCount: Math.min(
        MAX_REPLY_TOKEN_COUNT,
        Math.max(minReplyTokenCount, availableTokenCount - estimateTokenCount(data)),
      ),
      allowsPartialReply: true,
      schema: createReplySchema(headings).refine((lists) => {
        const claims = LIST_NAMES.flatMap((name) => lists[name]);
        return (
          claims.filter((claim) => resolveClaim(claim)?.isQuoted).length >=
          Math.floor(claims.length * MIN_QUOTED_SHARE)
        );
      }, 'Each "quote" must be copied exactly from the transcript.'),
    });
    const candidates = LIST_NAMES.flatMap((name) =>
      reply[name].flatMap((claim, listIndex): Candidate | [] => {
        const item = resolveClaim(claim);
        return item ? { ...claim, ...item, kind: KIND_BY_LIST[name], listIndex } : [];
      }),
    );
    return { names: reply.names, topics: resolveTopics(reply.topics, chunk), candidates };
  }

  const chunks = splitChunks(
    lines,
    Math.min(
      MAX_CHUNK_TOKEN_COUNT,
      availableTokenCount - minReplyTokenCount - recording.maxBackgroundTokenCount,
    ),
    (line) => countLineTokens(line) + (markersByLine.has(line) ? estimateTokenCount(listMarkers(line)) : 0),
  );
  const parts = await mapChunks(model, chunks, extractFromChunk);
  const candidates = parts
    .flatMap((part) => part.candidates)
    .filter((item) => item.isQuoted || isOutcome(item));
  return {
    names: parts.flatMap((part) => part.names),
    topics: parts.flatMap((part) => part.topics),
    candidates: sortByTime(removeRepetitions(candidates)),
  };
}
