import {
  type Client,
  type ClientIdentity,
  type DuplicateReason,
  findDuplicateReason,
  listDuplicateKeys,
} from '@cuemark/domain';
import type { OrganizationApi } from '../organizations';
import type { LocalDatabase } from '../storage';
import { diagnosticLog } from '../utils/diagnosticLog';
import { createIncrementalGrouping } from '../utils/incrementalLists';

export interface Duplicate {
  client: Client;
  reason: DuplicateReason;
}

export interface DuplicateReport {
  /** On this device. */
  duplicates: Duplicate[];
  /** Who holds the others. Null is the pool. */
  assigneeIds: (string | null)[];
  /** False when the server did not answer. */
  isComplete: boolean;
}

export interface LookupDependencies {
  database: LocalDatabase;
  organizationApi: Pick<OrganizationApi, 'findDuplicateHolders'>;
}

export const groupByDuplicateKey = createIncrementalGrouping<Client, string>(listDuplicateKeys);

/** Sends only the fields that are compared. */
export function findHolders(
  organizationApi: LookupDependencies['organizationApi'],
  orgId: string,
  { name, company, phone, email, otherPhones, otherEmails }: ClientIdentity,
  excludedIds: string[],
): Promise<(string | null)[]> {
  const client = { name, company, phone, email, otherPhones, otherEmails };
  return organizationApi.findDuplicateHolders({ orgId, client, excludedIds });
}

/** A failed lookup on the server is no error, because saving must work without a connection. */
export async function findDuplicates(
  { database, organizationApi }: LookupDependencies,
  orgId: string | null,
  identity: ClientIdentity & { id?: string },
): Promise<DuplicateReport> {
  const { id } = identity;
  const clientsByKey = groupByDuplicateKey(database.getTable('clients').findBy('orgId', orgId));
  const candidates = new Set(listDuplicateKeys(identity).flatMap((key) => clientsByKey.get(key) ?? []));
  const duplicates = [...candidates].flatMap((client) => {
    const reason = client.id !== id && findDuplicateReason(identity, client);
    return reason ? { client, reason } : [];
  });
  if (orgId === null) return { duplicates, assigneeIds: [], isComplete: true };
  try {
    const excludedIds = duplicates.map(({ client }) => client.id).concat(id ?? []);
    const assigneeIds = await findHolders(organizationApi, orgId, identity, excludedIds);
    return { duplicates, assigneeIds, isComplete: true };
  } catch (error) {
    diagnosticLog.addEntry('Duplicate lookup', error);
    return { duplicates, assigneeIds: [], isComplete: false };
  }
}
