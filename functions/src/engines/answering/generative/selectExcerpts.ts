import { groupBy, sumBy } from '@cuemark/domain';
import { createTranscriptLines, estimateTokenCount } from '../../languageModel';
import type { Passage, Source } from '../knowledge';
import type { Query } from '../retrieval/query';
import { rankPassages } from '../retrieval/rankPassages';
import { MAX_CANDIDATE_COUNT, selectSources } from '../retrieval/selectSources';

/** A passage as the model reads it. `index` is its position among those of its source. */
export interface Excerpt {
  source: Source;
  passage: Passage;
  index: number;
}

/** Its number and its speaker. */
const PASSAGE_OVERHEAD_TOKEN_COUNT = 8;
const SOURCE_OVERHEAD_TOKEN_COUNT = 30;
/** Each distinct stem comes with at least this many tokens, so a term vector shows when a source cannot fit. */
const MIN_TOKENS_PER_TERM = 2;
const SUMMARY_SHARE = 0.2;
/** A passage inherits this fraction of its neighbour's relevance, since a subject spans several turns. */
const NEIGHBOR_FACTOR = 0.9;

const isSummary = ({ passage: { kind } }: Excerpt) => kind === 'summary' || kind === 'decisions';

/** Speech loses its hesitations and its listeners' sounds. */
async function readExcerpts(source: Source): Promise<Excerpt[]> {
  const passages = await source.readPassages();
  const segments = passages.flatMap(({ kind, text, speaker = '', startMs = 0 }, index) =>
    kind === 'speech' ? { id: String(index), text, speaker, startMs, endMs: startMs } : [],
  );
  const textByIndex = new Map(
    createTranscriptLines(segments).lines.flatMap(({ parts }) =>
      parts.map(({ segment, text }) => [Number(segment.id), text]),
    ),
  );
  return passages
    .map((passage, index) =>
      passage.kind === 'speech' ? { ...passage, text: textByIndex.get(index) ?? '' } : passage,
    )
    .filter(({ text }) => text !== '')
    .map((passage, index) => ({ source, passage, index }));
}

/** The longest beginning of `excerpts` that fits. */
function limitExcerpts(excerpts: readonly Excerpt[], maxTokenCount: number): Excerpt[] {
  const countedSources = new Set<Source>();
  let tokenCount = 0;
  const endIndex = excerpts.findIndex(({ source, passage }) => {
    if (!countedSources.has(source))
      tokenCount += SOURCE_OVERHEAD_TOKEN_COUNT + estimateTokenCount(source.heading);
    countedSources.add(source);
    tokenCount += PASSAGE_OVERHEAD_TOKEN_COUNT + estimateTokenCount(passage.text);
    return tokenCount > maxTokenCount;
  });
  return excerpts.slice(0, endIndex < 0 ? undefined : endIndex);
}

/** Every source in full, without the summaries that restate it. Null when they do not fit. */
export async function readWholeSources(
  sources: readonly Source[],
  maxTokenCount: number,
): Promise<Excerpt[] | null> {
  if (sumBy(sources, ({ termVector }) => MIN_TOKENS_PER_TERM * termVector.length) > maxTokenCount)
    return null;
  const excerpts = (await Promise.all(sources.map(readExcerpts)))
    .flat()
    .filter((excerpt) => !isSummary(excerpt));
  return limitExcerpts(excerpts, maxTokenCount).length === excerpts.length ? excerpts : null;
}

/** The summaries of the likeliest sources, and the passages in and around the best matches of `query`. */
export async function searchExcerpts(
  sources: readonly Source[],
  query: Query,
  maxTokenCount: number,
): Promise<Excerpt[]> {
  const latestSources = [...sources]
    .sort((left, right) => right.createdAt - left.createdAt)
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = [...new Set([...selectSources(sources, query), ...latestSources])].slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  const excerpts = (await Promise.all(candidates.map(readExcerpts))).flat();
  const excerptsBySource = groupBy(excerpts, ({ source }) => source);
  const hits = await rankPassages(
    [...excerptsBySource].map(([source, list]) => ({
      ...source,
      readPassages: () => Promise.resolve(list.map(({ passage }) => passage)),
    })),
    query,
  );

  const scoreByPassage = new Map(hits.map(({ passage, score }) => [passage, score]));
  const getScore = ({ passage }: Excerpt) => scoreByPassage.get(passage) ?? 0;
  for (const list of [...excerptsBySource.values()].flatMap((forward) => [forward, [...forward].reverse()])) {
    let score = 0;
    for (const excerpt of list)
      scoreByPassage.set(excerpt.passage, (score = Math.max(getScore(excerpt), score * NEIGHBOR_FACTOR)));
  }
  const summaries = limitExcerpts(excerpts.filter(isSummary), SUMMARY_SHARE * maxTokenCount);
  const otherExcerpts = excerpts
    .filter((excerpt) => !summaries.includes(excerpt))
    .sort((left, right) => getScore(right) - getScore(left));
  const selectedExcerpts = new Set(limitExcerpts([...summaries, ...otherExcerpts], maxTokenCount));
  return excerpts.filter((excerpt) => selectedExcerpts.has(excerpt));
}
