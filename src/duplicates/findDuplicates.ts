import { type Client, type ClientIdentity, type DuplicateReason, findDuplicateReason } from '@cuemark/domain';
import type { OrganizationApi } from '../organizations';
import type { LocalDatabase } from '../storage';
import { diagnosticLog } from '../utils/diagnosticLog';

export interface Duplicate {
  client: Client;
  reason: DuplicateReason;
}

export interface DuplicateReport {
  /** On this device. */
  duplicates: Duplicate[];
  /** Who holds the others. Null is the pool. */
  assigneeIds: (string | null)[];
}

/** A failed lookup on the server counts as no match there, because saving must work without a connection. */
export async function findDuplicates(
  {
    database,
    organizationApi,
  }: { database: LocalDatabase; organizationApi: Pick<OrganizationApi, 'findDuplicateHolders'> },
  orgId: string | null,
  identity: ClientIdentity & { id?: string },
): Promise<DuplicateReport> {
  const { id, name, company, phone, email, otherPhones, otherEmails } = identity;
  const duplicates = database
    .getTable('clients')
    .findBy('orgId', orgId)
    .flatMap((client) => {
      const reason = client.id !== id && findDuplicateReason(identity, client);
      return reason ? { client, reason } : [];
    });
  if (orgId === null) return { duplicates, assigneeIds: [] };
  try {
    const assigneeIds = await organizationApi.findDuplicateHolders({
      orgId,
      client: { name, company, phone, email, otherPhones, otherEmails },
      excludedIds: duplicates.map(({ client }) => client.id).concat(id ?? []),
    });
    return { duplicates, assigneeIds };
  } catch (error) {
    diagnosticLog.addEntry('Duplicate lookup', error);
    return { duplicates, assigneeIds: [] };
  }
}
