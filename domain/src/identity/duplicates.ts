import { z } from 'zod';
import { clientSchema, getClientEmails, getClientPhones } from '../clients';
import {
  createSubmissionSchema,
  defineCallable,
  idSchema,
  memoizeByRecord,
  SECOND_MS,
  shortTextSchema,
} from '../common';
import { foldText } from '../language';
import { type ClientIdentity, getNameKey, getPhoneForms } from './identityKeys';

const MAX_EXCLUDED_COUNT = 20_000;

/** Completes the user-facing "the same ...". */
export type DuplicateReason = 'phone number' | 'e-mail address' | 'name';

const getComparedValues = memoizeByRecord((client: ClientIdentity) => ({
  name: getNameKey(client.name),
  companies: client.company ? [foldText(client.company)] : [],
  phones: getClientPhones(client).flatMap(getPhoneForms),
  emails: getClientEmails(client).map((email) => email.toLowerCase()),
}));

/** Computes ahead of time what `findDuplicateReason` reads from `client`. */
export function cacheClientIdentity(client: ClientIdentity): void {
  getComparedValues(client);
}

/** Two clients have a `findDuplicateReason` only if they share one of these keys. */
export function listDuplicateKeys(client: ClientIdentity): string[] {
  const { name, phones, emails } = getComparedValues(client);
  return phones.concat(emails, name || []);
}

/**
 * Why two clients can be one person, or null. Looser than `getIdentityKeys`, because the user decides:
 * `Bob Hale` and `Robert Hale` match by their phone number alone.
 */
export function findDuplicateReason(first: ClientIdentity, second: ClientIdentity): DuplicateReason | null {
  const [left, right] = [getComparedValues(first), getComparedValues(second)];
  const isShared = (field: 'companies' | 'phones' | 'emails') =>
    left[field].some((value) => right[field].includes(value));
  if (isShared('phones')) return 'phone number';
  if (isShared('emails')) return 'e-mail address';
  if (left.name === '' || left.name !== right.name) return null;
  const hasDifferentValue = (['companies', 'phones', 'emails'] as const).some(
    (field) => left[field].length > 0 && right[field].length > 0,
  );
  return isShared('companies') || !hasDifferentValue ? 'name' : null;
}

/** Who holds the organisation's possible duplicates of `client`, and nothing else about them. Null is the pool. */
export const findDuplicateHoldersContract = defineCallable({
  name: 'findDuplicateHolders',
  input: z.object({
    orgId: idSchema,
    client: clientSchema
      .pick({ company: true, phone: true, email: true, otherPhones: true, otherEmails: true })
      .extend({ name: shortTextSchema }),
    /** The client itself, and the matches that the device has found. */
    excludedIds: z.array(idSchema).max(MAX_EXCLUDED_COUNT),
  }),
  output: z.object({ assigneeIds: z.array(idSchema.nullable()) }),
  timeoutMs: 6 * SECOND_MS,
});
export type FindDuplicateHoldersInput = z.input<typeof findDuplicateHoldersContract.input>;

/**
 * Atomic and idempotent. `client` has the merged values. Both `updatedAt` are those of the versions that were
 * merged, and any other stored version refuses the call.
 */
export const mergeClientsContract = defineCallable({
  name: 'mergeClients',
  input: z.object({
    orgId: idSchema,
    client: createSubmissionSchema(clientSchema),
    duplicate: clientSchema.pick({ id: true, updatedAt: true }),
  }),
  output: z.null(),
});
export type MergeClientsInput = z.infer<typeof mergeClientsContract.input>;
