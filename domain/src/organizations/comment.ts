import { z } from 'zod';
import { idSchema, offsetMsSchema, workspaceRecordSchema } from '../common';

/** Holds every field of a client, because an edit can become a comment. */
export const MAX_COMMENT_LENGTH = 50_000;
export const MAX_MENTION_COUNT = 50;

const commentSchema = workspaceRecordSchema.extend({
  authorId: idSchema,
  text: z.string().min(1).max(MAX_COMMENT_LENGTH),
  mentionedIds: z.array(idSchema).max(MAX_MENTION_COUNT),
});

/** Has the readers of its client, so it needs a collection apart from a note's comments. */
export const clientCommentSchema = commentSchema.extend({ clientId: idSchema });
type ClientComment = z.infer<typeof clientCommentSchema>;

export const noteCommentSchema = commentSchema.extend({ noteId: idSchema, atMs: offsetMsSchema.nullable() });
type NoteComment = z.infer<typeof noteCommentSchema>;

export type TeamComment = ClientComment | NoteComment;

/** The server adds one, under the comment's id, for each recipient, who removes it by reading the comment. */
export const unreadCommentSchema = workspaceRecordSchema.extend({
  /** The client or the note. */
  subjectId: idSchema,
});
export type UnreadComment = z.infer<typeof unreadCommentSchema>;

export const commentFormSchema = z.object({
  text: z.string().trim().min(1, 'Write a comment.').max(MAX_COMMENT_LENGTH, 'This comment is too long.'),
});

export function getCommentSubjectId(comment: TeamComment): string {
  return 'clientId' in comment ? comment.clientId : comment.noteId;
}
