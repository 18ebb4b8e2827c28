import {
  type Figure,
  type FigureTally,
  getUnitPath,
  MEMBER_SUMMARIES,
  type Membership,
  type MemberSummary,
  orgUnitSchema,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { parseRecords } from '../../data/common/records';
import { getOrganizationCollection } from '../../data/organizations/membership';

/** Reasons are free text, and must not take a summary past the size limit of a document. */
const MAX_REASON_COUNT = 50;

function limitReasons(figures: readonly Figure[]): Figure[] {
  const reasons = figures
    .filter(({ label }) => label !== null)
    .sort((left, right) => right.count - left.count);
  return [...figures.filter(({ label }) => label === null), ...reasons.slice(0, MAX_REASON_COUNT)];
}

/** Replaces every summary of the organisation, which also removes those of former members. */
export async function saveMemberSummaries(
  { firestore, now }: ServerContext,
  orgId: string,
  tallyByMember: ReadonlyMap<Membership, FigureTally>,
): Promise<void> {
  const summaries = getOrganizationCollection(firestore, orgId, MEMBER_SUMMARIES);
  const [storedSummaries, unitSnapshot] = await Promise.all([
    summaries.select().get(),
    getOrganizationCollection(firestore, orgId, 'units').get(),
  ]);
  const units = parseRecords(orgUnitSchema, unitSnapshot);
  const obsoleteIds = new Set(storedSummaries.docs.map(({ id }) => id));
  const countedAt = now();
  const writer = firestore.bulkWriter();
  const writes = [...tallyByMember].map(([{ userId, unitId }, tally]) => {
    obsoleteIds.delete(userId);
    const figures = limitReasons(tally.listFigures());
    const summary: MemberSummary = { userId, unitPath: getUnitPath(units, unitId), countedAt, figures };
    return writer.set(summaries.doc(userId), summary);
  });
  for (const id of obsoleteIds) writes.push(writer.delete(summaries.doc(id)));
  await Promise.all([...writes, writer.close()]);
}
