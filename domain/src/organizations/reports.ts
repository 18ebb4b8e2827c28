import { z } from 'zod';
import { figureSchema, followUpSchema } from '../clients';
import { defineCallable, idSchema, nameSchema, timestampSchema } from '../common';

export const MEMBER_SUMMARIES = 'memberSummaries';

/** A member's figures as the daily job counted them. A device shows these until it has every client. */
export const memberSummarySchema = z.object({
  userId: idSchema,
  unitPath: z.array(idSchema),
  countedAt: timestampSchema,
  figures: z.array(figureSchema),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const teamFollowUpSchema = followUpSchema
  .pick({ id: true, clientId: true, authorId: true, kind: true, outcome: true, summary: true, at: true })
  .extend({ clientName: nameSchema });
export type TeamFollowUp = z.infer<typeof teamFollowUpSchema>;

const cursorSchema = followUpSchema.pick({ at: true, id: true }).nullable();

/** One page, oldest first, of the follow-ups by `memberId` or, without one, in the caller's subtree. */
export const listTeamFollowUpsContract = defineCallable({
  name: 'listTeamFollowUps',
  input: z.object({
    orgId: idSchema,
    memberId: idSchema.nullable(),
    since: timestampSchema,
    cursor: cursorSchema,
  }),
  output: z.object({ followUps: z.array(teamFollowUpSchema), nextCursor: cursorSchema }),
});
export type TeamFollowUpQuery = z.infer<typeof listTeamFollowUpsContract.input>;
export type TeamFollowUpPage = z.infer<typeof listTeamFollowUpsContract.output>;
