import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema, workspaceRecordSchema } from '../common';

export const MAX_FOLLOW_UP_SUMMARY_LENGTH = 5000;

export const followUpSchema = workspaceRecordSchema.extend({
  clientId: idSchema,
  authorId: idSchema,
  /** In an organisation, never the id of a private note. */
  noteId: idSchema.nullable(),
  kind: z.enum(['call', 'visit', 'message', 'other']),
  outcome: z.enum(['replied', 'no_reply']),
  summary: z.string().max(MAX_FOLLOW_UP_SUMMARY_LENGTH),
  at: timestampSchema,
  nextAt: calendarDateSchema.nullable(),
  /** Present when the server received it after the client had left its author's care. */
  isLate: z.literal(true).optional(),
  /** The client's next date that this follow-up completed or moved. Deleting the follow-up restores it. */
  replacedDate: calendarDateSchema.nullable().default(null),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const FOLLOW_UP_KIND_LABELS: Record<FollowUp['kind'], string> = {
  call: 'Call',
  visit: 'Visit',
  message: 'Message',
  other: 'Other',
};

export const FOLLOW_UP_OUTCOME_LABELS: Record<FollowUp['outcome'], string> = {
  replied: 'Replied',
  no_reply: 'No reply',
};
