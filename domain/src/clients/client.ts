import { z } from 'zod';
import {
  calendarDateSchema,
  decimalSchema,
  dueTimeSchema,
  idSchema,
  nameSchema,
  recordNotesSchema,
  shortTextSchema,
  timestampSchema,
  workspaceRecordSchema,
} from '../common';
import { fieldValuesSchema, formatMoney, templateIdSchema } from '../fields';
import { productStateSchema } from './productState';

export const MAX_NEEDS_LENGTH = 10_000;
export const MAX_OTHER_CONTACT_COUNT = 10;
export const MAX_PREFERRED_AREA_COUNT = 50;
export const WEEK_DAY_COUNT = 7;

export const clientStatusSchema = z.enum(['lead', 'active', 'won', 'lost']);
export type ClientStatus = z.infer<typeof clientStatusSchema>;

export const prioritySchema = z.enum(['high', 'medium', 'low']);
export type Priority = z.infer<typeof prioritySchema>;

const dealStateSchema = z.object({
  status: clientStatusSchema,
  stageId: idSchema.nullable(),
  dealValue: decimalSchema.nullable(),
});
export type DealState = z.infer<typeof dealStateSchema>;

export const clientSchema = workspaceRecordSchema.extend({
  /** In an organisation, the server keeps this equal to `assigneeId`. */
  ownerId: idSchema.nullable(),
  name: nameSchema,
  phone: shortTextSchema.nullable(),
  email: shortTextSchema.nullable(),
  otherPhones: z.array(nameSchema).max(MAX_OTHER_CONTACT_COUNT).default([]),
  otherEmails: z.array(nameSchema).max(MAX_OTHER_CONTACT_COUNT).default([]),
  company: shortTextSchema.nullable(),
  status: clientStatusSchema,
  /** Null is the default stage of `status`. Read it through `getClientStage`. */
  stageId: idSchema.nullable().default(null),
  dealValue: decimalSchema.nullable().default(null),
  expectedCloseDate: calendarDateSchema.nullable().default(null),
  /** When and why the client was won or lost. */
  closedOn: calendarDateSchema.nullable().default(null),
  closeReason: shortTextSchema.nullable().default(null),
  /** The deal at the start of each recent day on which it changed, oldest first. */
  dealHistory: z
    .array(dealStateSchema.extend({ date: calendarDateSchema }))
    .max(WEEK_DAY_COUNT)
    .default([]),
  needs: z.string().max(MAX_NEEDS_LENGTH),
  preferredAreas: z.array(nameSchema).max(MAX_PREFERRED_AREA_COUNT),
  budgetMin: decimalSchema.nullable(),
  budgetMax: decimalSchema.nullable(),
  customFields: fieldValuesSchema,
  notes: recordNotesSchema,
  nextFollowUpAt: calendarDateSchema.nullable(),
  nextFollowUpTime: dueTimeSchema.nullable().default(null),
  /** By product id. */
  productStates: z.record(idSchema, productStateSchema).default({}),
  templateId: templateIdSchema,
  assigneeId: idSchema.nullable(),
  inPool: z.boolean(),
  /** Unit ids from the root to the assignee's unit; empty while pooled or private. */
  unitPath: z.array(idSchema),
  reassignedAt: timestampSchema.nullable(),
  lastFollowUpAt: timestampSchema.nullable(),
  /** How many of the latest follow-ups in a row had no reply, up to 3. */
  noReplyCount: z.int().nonnegative(),
  riskScore: z.int().min(0).max(100),
  priority: prioritySchema,
});
export type Client = z.infer<typeof clientSchema>;
export type ClientAssignment = Pick<Client, 'assigneeId' | 'unitPath' | 'inPool'>;

/** Maintained by the server for organisation clients. A private client's activity and risk are derived on the device. */
export const CLIENT_SERVER_FIELDS = {
  assigneeId: null,
  inPool: false,
  unitPath: [],
  reassignedAt: null,
  lastFollowUpAt: null,
  noReplyCount: 0,
  riskScore: 0,
  priority: 'low',
} satisfies Partial<Client>;

export const CLIENT_STATUS_LABELS: Record<ClientStatus, string> = {
  lead: 'Lead',
  active: 'Active',
  won: 'Won',
  lost: 'Lost',
};

export type Budget = Pick<Client, 'budgetMin' | 'budgetMax'>;

/** Null when neither bound is set. */
export function formatBudget({ budgetMin, budgetMax }: Budget, currency: string): string | null {
  const minimum = budgetMin && formatMoney(budgetMin, currency);
  const maximum = budgetMax && formatMoney(budgetMax, currency);
  if (minimum && maximum) return minimum === maximum ? maximum : `${minimum} – ${maximum}`;
  if (maximum) return `Up to ${maximum}`;
  return minimum && `From ${minimum}`;
}
