import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { pipelineStagesSchema } from '../clients';
import { createSubmissionSchema, defineCallable, idSchema, MINUTE_MS, timeZoneSchema } from '../common';
import { fieldDefSchema, nameInputSchema } from '../fields';
import { vocabularyChangeSchema } from '../vocabulary';
import { invitationSchema, inviteCodeInputSchema } from './invitation';
import { minuteCapSchema, organizationLinkSchema, organizationSchema, roleSchema } from './organization';
import { poolRulesSchema } from './pool';

export const MAX_ASSIGNMENT_BATCH_SIZE = 100;
export const ACTIVITY_PERIOD_DAYS = 30;
const MAX_FIELD_DEF_BATCH_SIZE = 200;

const settingsSchema = organizationSchema.pick({ templateId: true, currency: true }).extend({
  name: nameInputSchema,
  timeZone: timeZoneSchema.refine((timeZone) => !Number.isNaN(new TZDate(0, timeZone).getTime())),
});

const syncStampShape = { syncedAt: z.int() };

/** The documents that a device needs in order to open the workspace, as sync would deliver them. */
const enrollmentSchema = z.object({
  orgId: idSchema,
  organization: organizationSchema.extend(syncStampShape),
  link: organizationLinkSchema.extend(syncStampShape),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const createOrganizationContract = defineCallable({
  name: 'createOrganization',
  /** A repeated `requestId` returns the same organisation. */
  input: settingsSchema.extend({ requestId: idSchema, displayName: nameInputSchema }),
  output: enrollmentSchema,
});
export type CreateOrganizationInput = z.infer<typeof createOrganizationContract.input>;

export const joinOrganizationContract = defineCallable({
  name: 'joinOrganization',
  input: z.object({ inviteCode: inviteCodeInputSchema, displayName: nameInputSchema }),
  output: enrollmentSchema,
});
export type JoinOrganizationInput = z.infer<typeof joinOrganizationContract.input>;

/** The code that adds a person to `unitId`. It is created on the first request. */
export const getInviteCodeContract = defineCallable({
  name: 'getInviteCode',
  input: z.object({ orgId: idSchema, unitId: idSchema }),
  output: invitationSchema,
});

function defineChange<Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) {
  return z.object({ kind: z.literal(kind), ...shape });
}

const organizationChangeSchema = z.discriminatedUnion('kind', [
  defineChange('update_settings', {
    settings: settingsSchema.extend({ stages: pipelineStagesSchema }).partial(),
  }),
  defineChange('update_pool_rules', { rules: poolRulesSchema }),
  defineChange('update_vocabulary', vocabularyChangeSchema.shape),
  // Without a `unitId`, the root unit's.
  defineChange('rotate_invite_code', { unitId: idSchema.optional() }),
  defineChange('save_field_defs', {
    fieldDefs: z.array(createSubmissionSchema(fieldDefSchema)).max(MAX_FIELD_DEF_BATCH_SIZE),
  }),
  defineChange('remove_field_def', { fieldDefId: idSchema }),
  defineChange('add_unit', { unitId: idSchema, parentId: idSchema, name: nameInputSchema }),
  defineChange('rename_unit', { unitId: idSchema, name: nameInputSchema }),
  // The unit's members move to `targetUnitId` first.
  defineChange('delete_unit', { unitId: idSchema, targetUnitId: idSchema }),
  defineChange('update_member', { memberId: idSchema, role: roleSchema, unitId: idSchema }),
  defineChange('set_minute_cap', { memberId: idSchema, capMinutes: minuteCapSchema.nullable() }),
  // Without a successor, the clients go to the pool and the products to the caller.
  defineChange('remove_member', { memberId: idSchema, successorId: idSchema.nullable() }),
  // Copies the name in the caller's profile to their membership.
  defineChange('refresh_display_name', {}),
  defineChange('leave', {}),
  defineChange('delete_organization', {}),
]);
export type OrganizationChange = z.infer<typeof organizationChangeSchema>;
export type OrganizationChangeOf<Kind extends OrganizationChange['kind']> = Omit<
  Extract<OrganizationChange, { kind: Kind }>,
  'kind'
>;

export const changeOrganizationContract = defineCallable({
  name: 'changeOrganization',
  input: z.object({ orgId: idSchema, change: organizationChangeSchema }),
  output: z.null(),
  timeoutMs: 9 * MINUTE_MS,
});

export const claimClientContract = defineCallable({
  name: 'claimClient',
  input: z.object({ orgId: idSchema, clientId: idSchema }),
  output: z.null(),
});

export const clientBatchSchema = z.object({
  orgId: idSchema,
  clientIds: z.array(idSchema).min(1).max(MAX_ASSIGNMENT_BATCH_SIZE),
});
export type ClientBatch = z.infer<typeof clientBatchSchema>;

/** Atomic. A null `assigneeId` releases the clients to the pool. */
export const assignClientsContract = defineCallable({
  name: 'assignClients',
  input: clientBatchSchema.extend({
    assigneeId: idSchema.nullable(),
    /** By client id, the assignee that the caller saw. A client with another one refuses the call. */
    expectedAssigneeIds: z.record(idSchema, idSchema.nullable()).optional(),
  }),
  output: z.null(),
});
export type AssignClientsInput = z.infer<typeof assignClientsContract.input>;

export const moveNoteContract = defineCallable({
  name: 'moveNote',
  input: z.object({ orgId: idSchema, noteId: idSchema }),
  output: z.null(),
});

/** Follow-ups of the last `ACTIVITY_PERIOD_DAYS`, for the members whom the caller manages. */
export const countFollowUpsContract = defineCallable({
  name: 'countFollowUps',
  input: z.object({ orgId: idSchema }),
  output: z.object({ countByMemberId: z.record(idSchema, z.int()) }),
});

/** The clients behind one member's figure in `countFollowUps`. */
export const listContactedClientsContract = defineCallable({
  name: 'listContactedClients',
  input: z.object({ orgId: idSchema, memberId: idSchema }),
  output: z.object({ clientIds: z.array(idSchema) }),
});
