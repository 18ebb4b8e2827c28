import {
  createId,
  createWorkspaceRecord,
  foldText,
  MAX_MENTION_COUNT,
  type Membership,
  type TeamComment,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import { getMemberName, searchMembers } from './members';

export type CommentTarget = { orgId: string } & (
  { clientId: string } | { noteId: string; atMs: number | null }
);

const UNFINISHED_MENTION_PATTERN = /(^|\s)@([^@\n]{0,40})$/;

/** Longer names are matched first, so that `@Ann Lee` does not also mention Ann. */
export function findMentionedIds(text: string, members: readonly Membership[]): string[] {
  const foldName = (member: Membership) => foldText(getMemberName(member));
  const names = members.map(foldName).sort((left, right) => right.length - left.length);
  const mentionedNames = foldText(text)
    .split(/(?:^|[^\p{L}\p{N}])@/u)
    .slice(1)
    .map((part) =>
      names.find((name) => part.startsWith(name) && !/[\p{L}\p{N}]/u.test(part.charAt(name.length))),
    );
  return members
    .filter((member) => mentionedNames.includes(foldName(member)))
    .map(({ userId }) => userId)
    .slice(0, MAX_MENTION_COUNT);
}

/** The members who are not mentioned yet. An unfinished mention at the end of `text` narrows them. */
export function suggestMentions(text: string, members: readonly Membership[]): Membership[] {
  const mentionedIds = findMentionedIds(text, members);
  const candidates = members.filter(({ userId }) => !mentionedIds.includes(userId));
  const matches = searchMembers(candidates, UNFINISHED_MENTION_PATTERN.exec(text)?.[2] ?? '');
  return matches.length > 0 ? matches : candidates;
}

/** Completes an unfinished mention of `member`, or appends one. */
export function insertMention(text: string, member: Membership): string {
  const query = UNFINISHED_MENTION_PATTERN.exec(text)?.[2];
  const isCompletion = query !== undefined && searchMembers([member], query).length > 0;
  const prefix = isCompletion ? text.slice(0, -query.length - 1) : text.replace(/\S$/u, '$& ');
  return `${prefix}@${getMemberName(member)} `;
}

export function addComment(
  database: LocalDatabase,
  target: CommentTarget,
  content: Pick<TeamComment, 'text' | 'mentionedIds'>,
  now: number,
): Promise<void> {
  const { ownerId: userId } = database;
  const fields = {
    ...createWorkspaceRecord(createId(), { userId, orgId: target.orgId }, now),
    ...content,
    authorId: userId,
  };
  return database.runTransaction((transaction) => {
    if ('clientId' in target) transaction.create('clientComments', { ...fields, ...target });
    else transaction.create('noteComments', { ...fields, ...target });
  });
}

export function removeComment(database: LocalDatabase, comment: TeamComment): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.remove('clientId' in comment ? 'clientComments' : 'noteComments', comment.id),
  );
}

export function markCommentsRead(
  database: LocalDatabase,
  comments: readonly { id: string }[],
): Promise<void> {
  return database.runTransaction((transaction) => {
    for (const { id } of comments) transaction.remove('unreadComments', id);
  });
}
