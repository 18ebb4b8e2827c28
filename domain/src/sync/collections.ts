import type { z } from 'zod';
import { assistantMessageSchema } from '../assistant';
import { entitlementSchema, ledgerEntrySchema, usageSchema } from '../billing';
import { clientSchema, followUpSchema, suggestionDecisionSchema } from '../clients';
import { fieldDefSchema } from '../fields';
import {
  attachmentSchema,
  correctionSchema,
  noteSchema,
  outputEditSchema,
  taskSchema,
  todoSchema,
} from '../notes';
import {
  clientCommentSchema,
  membershipSchema,
  noteCommentSchema,
  organizationLinkSchema,
  organizationSchema,
  orgUnitSchema,
  unreadCommentSchema,
} from '../organizations';
import { jobSchema } from '../processing';
import { productSchema } from '../products';
import { profileSchema } from '../profile';
import { skillSchema } from '../skills';

/** Every collection that is replicated to the device, each after its parents. */
export const COLLECTION_SCHEMAS = {
  profiles: profileSchema,
  notes: noteSchema,
  products: productSchema,
  attachments: attachmentSchema,
  todos: todoSchema,
  corrections: correctionSchema,
  outputEdits: outputEditSchema,
  clients: clientSchema,
  followUps: followUpSchema,
  clientComments: clientCommentSchema,
  noteComments: noteCommentSchema,
  unreadComments: unreadCommentSchema,
  tasks: taskSchema,
  suggestionDecisions: suggestionDecisionSchema,
  fieldDefs: fieldDefSchema,
  skills: skillSchema,
  jobs: jobSchema,
  entitlements: entitlementSchema,
  creditLedger: ledgerEntrySchema,
  usage: usageSchema,
  assistantMessages: assistantMessageSchema,
  organizationLinks: organizationLinkSchema,
  organizations: organizationSchema,
  units: orgUnitSchema,
  memberships: membershipSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type CollectionRecord<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTION_SCHEMAS, name);
}

/** A record of any collection, as the code that handles all of them sees it. */
export interface SyncRecord {
  id: string;
  orgId?: string | null;
  updatedAt?: number;
  [field: string]: unknown;
}
