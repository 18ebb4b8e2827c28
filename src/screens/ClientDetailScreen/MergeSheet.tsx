import type { Client } from '@cuemark/domain';
import {
  BottomSheet,
  Button,
  DetailItem,
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
  useToast,
} from '../../components';
import { mergeClients, planMerge } from '../../duplicates';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ClientSectionProps } from './types';

export const describeContact = ({ company, phone, email }: Client) =>
  [company, phone, email].filter(Boolean).join(' · ') || 'No contact details';

interface MergeSheetProps extends ClientSectionProps {
  /** The sheet is open while this names a client. */
  duplicateId: string | null;
  onClose: () => void;
}

export function MergeSheet({ client, workspace, duplicateId, onClose }: MergeSheetProps) {
  const services = useServices();
  const database = useDatabaseReader();
  const { showToast } = useToast();
  const duplicate = useRecord('clients', duplicateId);
  const plan = duplicate && planMerge(database, workspace, client, duplicate);
  const [submitMerge, isMerging] = useAsyncAction(async () => {
    if (!plan) return;
    await mergeClients(services, plan);
    onClose();
    showToast(`Merged into ${client.name}`);
  });
  return (
    <BottomSheet
      visible={plan !== undefined}
      title="Merge these clients?"
      onClose={onClose}
      footer={<Button label="Merge clients" busy={isMerging} onPress={submitMerge} />}
    >
      <SettingsGroup title="Keep">
        <SettingsItem title={client.name} description={describeContact(client)} />
      </SettingsGroup>
      {plan && (
        <SettingsGroup
          title="Bring in"
          footnote="Their details, timeline, notes and tasks all move over. A merge can't be undone."
        >
          <SettingsItem title={plan.duplicate.name} description={describeContact(plan.duplicate)} />
          {plan.displacedLines.length > 0 && (
            <DetailItem label="Differences, kept under Extra notes" value={plan.displacedLines.join('\n')} />
          )}
        </SettingsGroup>
      )}
    </BottomSheet>
  );
}
