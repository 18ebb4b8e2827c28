import { toCalendarDate } from '@cuemark/domain';
import type { Knowledge } from '../knowledge';
import { consumeDateRange, isInRange } from '../records/dateRange';
import { QuestionScanner } from '../records/QuestionScanner';
import type { Query } from './query';
import { type Hit, rankPassages } from './rankPassages';
import { selectSources } from './selectSources';

const MAX_HIT_COUNT = 24;
const MIN_COVERAGE = 0.55;

export function isSupported({ coverage }: Hit): boolean {
  return coverage >= MIN_COVERAGE;
}

function isRepetition({ source, passage }: Hit, earlierHit: Hit): boolean {
  if (source !== earlierHit.source)
    return passage.kind === 'text' && passage.text === earlierHit.passage.text;
  return passage.startMs !== undefined && passage.startMs === earlierHit.passage.startMs;
}

/** Supported hits first. With "yesterday" or "last week" in the question, that period's sources are tried first. */
export async function searchPassages(knowledge: Knowledge, query: Query): Promise<Hit[]> {
  const { sources, timeZone } = knowledge;
  const range = consumeDateRange(new QuestionScanner(query.question), knowledge);
  const datedSources = range
    ? sources.filter(({ createdAt }) => isInRange(toCalendarDate(createdAt, timeZone), range))
    : [];
  const datedHits = await rankPassages(selectSources(datedSources, query), query);
  const hits = datedHits.some(isSupported)
    ? datedHits
    : await rankPassages(selectSources(sources, query), query);

  const distinctHits: Hit[] = [];
  for (const hit of hits.sort((left, right) => Number(isSupported(right)) - Number(isSupported(left)))) {
    if (distinctHits.length === MAX_HIT_COUNT) break;
    if (!distinctHits.some((earlierHit) => isRepetition(hit, earlierHit))) distinctHits.push(hit);
  }
  return distinctHits;
}
