import { type Assignment, getRemainingCapacity, type Membership, type PoolRules } from '@cuemark/domain';
import pluralize from 'pluralize';
import { compareNames } from '../utils/compareText';
import { createRecordSearch } from '../utils/createRecordSearch';

export const FORMER_MEMBER_NAME = 'Former member';

const memberSearch = createRecordSearch(({ displayName, email }: Membership) => [displayName, email]);

export function getMemberName({ displayName, email }: Membership): string {
  return displayName || email;
}

export function sortMembers(members: readonly Membership[]): Membership[] {
  return members
    .map((member) => ({ member, name: getMemberName(member) }))
    .sort(compareNames)
    .map(({ member }) => member);
}

export function searchMembers(members: readonly Membership[], query: string): Membership[] {
  return members.filter(memberSearch.createPredicate(query));
}

interface HandoverPreview {
  clientCount: number;
  productCount: number;
  noteCount: number;
  /** Singular and in lower case. */
  productNoun: string;
  /** Without one, the clients go to the pool and the other records to the user. */
  successor: { name: string; clientCount: number } | null;
  rules: PoolRules;
}

/** One line for each group of a removed member's records, with its destination. */
export function describeHandover({
  clientCount,
  productCount,
  noteCount,
  productNoun,
  successor,
  rules,
}: HandoverPreview): string[] {
  const assignedCount = successor
    ? Math.min(clientCount, getRemainingCapacity(successor.clientCount, rules))
    : 0;
  const groups = [
    { noun: 'client', count: assignedCount, destination: successor?.name },
    { noun: 'client', count: clientCount - assignedCount, destination: 'the pool' },
    { noun: productNoun, count: productCount, destination: successor?.name ?? 'you' },
    { noun: 'shared note', count: noteCount, destination: successor?.name ?? 'you' },
  ];
  return groups
    .filter(({ count }) => count > 0)
    .map(({ noun, count, destination }) => `${pluralize(noun, count, true)} will go to ${destination}`);
}

/** `assigneeName` is null for the pool. */
export function describeAssignment(kind: Assignment['kind'], assigneeName: string | null): string {
  if (kind === 'expired') return 'Returned to the pool without a follow-up';
  if (assigneeName === null) return kind === 'created' ? 'Added to the pool' : 'Released to the pool';
  if (kind === 'claimed') return `Claimed by ${assigneeName}`;
  if (kind === 'created') return `Added by ${assigneeName}`;
  return `${kind === 'handed_over' ? 'Handed over' : 'Assigned'} to ${assigneeName}`;
}
