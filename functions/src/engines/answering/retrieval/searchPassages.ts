import { toCalendarDate } from '@cuemark/domain';
import type { Knowledge } from '../knowledge';
import { PERIOD_PATTERN, resolvePeriod } from '../parsing/periods';
import type { Query } from './query';
import { type Hit, rankPassages } from './rankPassages';
import { selectSources } from './selectSources';

const MAX_HIT_COUNT = 24;
const PROXIMITY_PENALTY = 0.4;
const PROXIMITY_HALF_LIFE_MS = 120_000;

/** From 0 for a repetition of `earlierHit` to 1 for a hit in an unrelated part of the recording. */
function getNovelty({ source, passage }: Hit, earlierHit: Hit): number {
  const { startMs, text } = earlierHit.passage;
  if (passage.kind !== 'field' && passage.text === text) return 0;
  if (source !== earlierHit.source || startMs === undefined || passage.startMs === undefined) return 1;
  const distanceMs = Math.abs(passage.startMs - startMs);
  return distanceMs === 0 ? 0 : 1 - PROXIMITY_PENALTY * 0.5 ** (distanceMs / PROXIMITY_HALF_LIFE_MS);
}

/** A citation plays on from its offset, so a second one is worth most at another point of the recording. */
function selectDiverseHits(hits: readonly Hit[]): Hit[] {
  const selectedHits: Hit[] = [];
  let entries = hits.map((hit) => ({ hit, novelty: 1 }));
  while (entries.length > 0 && selectedHits.length < MAX_HIT_COUNT) {
    const { hit: bestHit } = entries.reduce((left, right) =>
      right.hit.score * right.novelty > left.hit.score * left.novelty ? right : left,
    );
    selectedHits.push(bestHit);
    entries = entries
      .map(({ hit, novelty }) => ({ hit, novelty: Math.min(novelty, getNovelty(hit, bestHit)) }))
      .filter(({ hit, novelty }) => hit !== bestHit && novelty > 0);
  }
  return selectedHits;
}

/** The supported hits. With "yesterday" or "last week" in the question, that period's sources are tried first. */
export async function searchPassages({ sources, now, timeZone }: Knowledge, query: Query): Promise<Hit[]> {
  const [{ groups: period } = {}] = query.question.toLowerCase().matchAll(PERIOD_PATTERN);
  const dates = period && resolvePeriod(period, toCalendarDate(now, timeZone), true).values;
  const [startDate = '', endDate = startDate] = dates ?? [];
  const isInPeriod = (date: string) => date >= startDate && date <= endDate;
  const datedSources = sources.filter(
    (source) => dates && isInPeriod(toCalendarDate(source.createdAt, timeZone)),
  );
  for (const candidates of [datedSources, sources]) {
    const hits = (await rankPassages(selectSources(candidates, query), query)).filter(
      ({ isSupported }) => isSupported,
    );
    if (hits.length > 0) return selectDiverseHits(hits);
  }
  return [];
}
