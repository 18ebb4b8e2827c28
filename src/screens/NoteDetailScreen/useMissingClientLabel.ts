import type { Note } from '@cuemark/domain';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { useRecord } from '../../hooks/useRecords';

const LABEL_BY_LOCATION = {
  pooled: 'In the pool',
  assigned: 'Assigned to a teammate',
  deleted: 'Deleted',
  unknown: 'Not one of your clients',
};

/** Says where the note's client is. Null when it has none, or the client is on this device. */
export function useMissingClientLabel({ orgId, clientId }: Note): string | null {
  const missingId = useRecord('clients', clientId) ? null : clientId;
  const { data: location = 'unknown' } = useOrganizationQuery(
    ['clientLocation', orgId, missingId],
    orgId && missingId ? (api) => api.locateClient(orgId, missingId) : null,
  );
  return missingId && LABEL_BY_LOCATION[location];
}
