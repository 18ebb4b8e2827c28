import type { Risk } from '@cuemark/domain';
import { ClientSummary } from '../../clients';
import { useRecordsBy } from '../../hooks/useRecords';
import { useRiskContext } from '../../hooks/useRiskContext';
import type { ClientSectionProps } from './types';

export function useClientRisk({ client, workspace }: ClientSectionProps): Risk {
  return new ClientSummary(
    client,
    useRecordsBy('followUps', 'clientId', client.id),
    useRiskContext(workspace),
  ).risk;
}
