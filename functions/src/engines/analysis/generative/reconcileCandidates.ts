import { splitStems } from '@cuemark/domain';
import { z } from 'zod';
import { estimateTokenCount, getDataTokenLimit, mapChunks, splitChunks } from '../../languageModel';
import { sortByTime } from '../findings';
import { numberSchema } from './evidence';
import { type Candidate, isOutcome } from './extractCandidates';
import { ignoreUnusableReply } from './optionalRequests';
import { RECONCILIATION_INSTRUCTIONS } from './prompts';
import type { Recording } from './recording';

const reasonSchema = z.enum(['duplicate', 'reversed', 'settled']);
// The model names what goes, not what stays, so an item that it overlooks is kept.
const replySchema = z.object({
  replaced: z.array(z.object({ id: numberSchema, by: numberSchema, reason: reasonSchema })).max(40),
  minor: z.array(numberSchema).max(30).default([]),
  ranking: z.array(numberSchema).max(60).default([]),
});
const REQUEST = {
  instructions: RECONCILIATION_INSTRUCTIONS,
  schema: replySchema,
  maxTokenCount: 1200,
  allowsPartialReply: true,
};

/** When the items need several requests, the kinds that replace each other share one. */
const KIND_ORDER: Candidate['kind'][] = ['question', 'decision', 'todo', 'point'];

/** A small model can call every decision minor. */
const MAX_MINOR_SHARE = 2 / 3;

interface Replacement {
  item: Candidate;
  successor: Candidate;
  reason: z.infer<typeof reasonSchema>;
}

function describeItem({ kind, text, owner, due }: Candidate): string {
  const details = [owner, due].filter(Boolean).join(', ');
  return `${kind}: ${text}${details && ` (${details})`}`;
}

/** What the model's claim justifies, given that a wrong claim must not delete a true decision or to-do. */
function judgeReplacement({ item, successor, reason }: Replacement, speakers: ReadonlySet<string>) {
  const stems = new Set(splitStems(item.text));
  const sharesSubject = splitStems(successor.text).some((stem) => stems.has(stem));
  if (reason === 'duplicate') {
    const hasOtherOwner =
      item.owner !== successor.owner && [item, successor].every(({ owner }) => speakers.has(owner ?? ''));
    const isCovered = item.kind === successor.kind || (item.kind === 'point' && isOutcome(successor));
    return sharesSubject && isCovered && !hasOtherOwner && (item.isDoubtful || !successor.isDoubtful)
      ? 'remove'
      : 'keep';
  }
  if (successor.startMs < item.startMs || (reason === 'settled' && isOutcome(item))) return 'keep';
  if (item.kind === 'question') return successor.isDoubtful ? 'keep' : 'remove';
  return sharesSubject && !successor.isDoubtful ? 'remove' : 'doubt';
}

function applyReplacements(
  candidates: readonly Candidate[],
  replacements: readonly Replacement[],
  speakers: ReadonlySet<string>,
): Map<Candidate, Candidate> {
  const resultByCandidate = new Map(candidates.map((candidate) => [candidate, { ...candidate }]));
  for (const replacement of replacements.toSorted((left, right) => left.item.startMs - right.item.startMs)) {
    const item = resultByCandidate.get(replacement.item);
    // Of two items that replace each other, one remains.
    const successor = resultByCandidate.get(replacement.successor);
    if (!item || !successor || item === successor) continue;
    const action = judgeReplacement({ ...replacement, item, successor }, speakers);
    if (action === 'doubt') item.isDoubtful = true;
    if (action !== 'remove') continue;
    resultByCandidate.delete(replacement.item);
    // The owner or the deadline can be what made `item` doubtful.
    if (replacement.reason !== 'duplicate' || (item.isDoubtful && !successor.isDoubtful)) continue;
    successor.owner ??= item.owner;
    successor.due ??= item.due;
  }
  return resultByCandidate;
}

/** Clears `isMinor` on all but the last `MAX_MINOR_SHARE` of the decisions. */
function limitMinorDecisions(rankedItems: Candidate[]): Candidate[] {
  const decisions = rankedItems.filter(({ kind }) => kind === 'decision');
  const minorDecisions = decisions
    .filter(({ isMinor }) => isMinor)
    .reverse()
    .slice(0, Math.floor(decisions.length * MAX_MINOR_SHARE));
  return rankedItems.map((item) => ({ ...item, isMinor: minorDecisions.includes(item) }));
}

/** Removes duplicates, reversed items and settled questions across chunks. The most important come first. */
export async function reconcileCandidates(
  { model, contextTokenCount, description }: Recording,
  candidates: readonly Candidate[],
  speakers: ReadonlySet<string>,
): Promise<Candidate[]> {
  const batches = splitChunks(
    KIND_ORDER.flatMap((kind) => candidates.filter((candidate) => candidate.kind === kind)),
    getDataTokenLimit(contextTokenCount, REQUEST),
    (candidate) => estimateTokenCount([`000 ${describeItem(candidate)}`]),
  ).filter(({ length }) => length > 1);
  const results = await mapChunks(model, batches, async (batch) => {
    const items = sortByTime(batch);
    const { replaced, minor, ranking } = await model.generateJson({
      ...REQUEST,
      data: {
        type: description.type,
        items: items.map((item, index) => `${index + 1} ${describeItem(item)}`),
      },
    });
    return {
      minorItems: minor.flatMap((id) => items[id - 1] ?? []),
      ranking: ranking.flatMap((id) => items[id - 1] ?? []),
      replacements: replaced.flatMap(({ id, by, reason }) => {
        const [item, successor] = [items[id - 1], items[by - 1]];
        return item && successor ? { item, successor, reason } : [];
      }),
    };
  }).catch(ignoreUnusableReply);

  const rankedItems = (results ?? [])
    .flatMap(({ ranking }) => ranking.map((item, rank) => ({ item, rank })))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
  const otherItems = candidates.toSorted((left, right) => left.listIndex - right.listIndex);
  const replacements = (results ?? []).flatMap((result) => result.replacements);
  const minorItems = new Set(results?.flatMap((result) => result.minorItems));
  return limitMinorDecisions(
    [...applyReplacements([...new Set([...rankedItems, ...otherItems])], replacements, speakers)]
      .map(([candidate, item]) => ({ ...item, isMinor: minorItems.has(candidate) }))
      .sort((left, right) => Number(left.isDoubtful ?? false) - Number(right.isDoubtful ?? false)),
  );
}
