import { z } from 'zod';
import { clientSchema, followUpSchema } from '../clients';
import {
  type CallableContract,
  createSubmissionSchema,
  defineCallable,
  idSchema,
  MINUTE_MS,
  timestampSchema,
} from '../common';
import { clientCommentSchema, noteCommentSchema } from '../organizations';
import { COLLECTION_NAMES, type SyncRecord } from './collections';

export const MAX_CALLABLE_BATCH_SIZE = 100;

const refusedResultSchema = z.object({
  id: idSchema,
  outcome: z.literal('refused'),
  code: z.string(),
  userMessage: z.string(),
});
export type RefusedResult = z.infer<typeof refusedResultSchema>;

function createSaveInputSchema<Schema extends z.ZodType>(recordSchema: Schema) {
  return z.object({ orgId: idSchema, records: z.array(recordSchema).min(1).max(MAX_CALLABLE_BATCH_SIZE) });
}

function createSaveOutputSchema<Schema extends z.ZodType>(recordSchema: Schema) {
  return z.object({
    results: z.array(
      z.discriminatedUnion('outcome', [
        z.object({ id: idSchema, outcome: z.literal('saved'), record: recordSchema }),
        /** The client was stored in the pool, because its creator is at the claim limit. */
        z.object({ id: idSchema, outcome: z.literal('pooled') }),
        refusedResultSchema,
      ]),
    ),
  });
}

function defineSaveCallable<Schema extends z.ZodObject>(name: string, recordSchema: Schema) {
  return defineCallable({
    name,
    input: createSaveInputSchema(createSubmissionSchema(recordSchema)),
    output: createSaveOutputSchema(recordSchema),
  });
}

type SyncRecordSchema = z.ZodType<SyncRecord, SyncRecord>;
export type SaveContract = CallableContract<
  ReturnType<typeof createSaveInputSchema<SyncRecordSchema>>,
  ReturnType<typeof createSaveOutputSchema<SyncRecordSchema>>
>;

/** Idempotent: a client that already exists is returned unchanged. */
export const createOrganizationClientsContract = defineSaveCallable(
  'createOrganizationClients',
  clientSchema,
);

/** Idempotent: creates each follow-up, or replaces the caller's own. */
export const saveOrganizationFollowUpsContract = defineSaveCallable(
  'saveOrganizationFollowUps',
  followUpSchema,
);

/** Idempotent: a comment that already exists is returned unchanged. */
export const addClientCommentsContract = defineSaveCallable('addClientComments', clientCommentSchema);
export const addNoteCommentsContract = defineSaveCallable('addNoteComments', noteCommentSchema);

/** What the user saw when they removed a record. */
const removedVersionSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  /** The `getVersionKey` of each child. Without it, the children are not compared. */
  childVersions: z.array(z.string()).nullish(),
  /** The client that a private client was merged into. */
  mergedInto: idSchema.nullish(),
});

export const removeRecordsContract = defineCallable({
  name: 'removeRecords',
  input: z.object({
    collection: z.enum(COLLECTION_NAMES),
    orgId: idSchema.nullable(),
    records: z.array(removedVersionSchema).min(1).max(MAX_CALLABLE_BATCH_SIZE),
  }),
  output: z.object({
    results: z.array(
      z.discriminatedUnion('outcome', [
        z.object({ id: idSchema, outcome: z.literal('removed') }),
        /** The record has moved, or it or a child has an edit that the caller had not seen, so it was kept. */
        z.object({ id: idSchema, outcome: z.literal('edited') }),
        refusedResultSchema,
      ]),
    ),
  }),
});
export type RemoveRecordsInput = z.infer<typeof removeRecordsContract.input>;
export type RemovalResult = z.infer<typeof removeRecordsContract.output>['results'][number];

export const deleteAccountContract = defineCallable({
  name: 'deleteAccount',
  input: z.null(),
  output: z.null(),
  timeoutMs: 9 * MINUTE_MS,
});
