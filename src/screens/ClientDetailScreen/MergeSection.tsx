import { type Client, findDuplicateReason } from '@cuemark/domain';
import Merge from 'lucide-react-native/icons/merge';
import { useCallback, useState } from 'react';
import { canEditRecord, searchClients } from '../../clients';
import { Badge, ListRow, PickerSheet, SettingsGroup, SettingsItem, Stack, Thumbnail } from '../../components';
import { useClients, useValueMask } from '../../hooks/useWorkspaceRecords';
import { sortByScore } from '../../utils/sortByScore';
import { describeContact, MergeSheet } from './MergeSheet';
import type { ClientSectionProps } from './types';

/** Offers the user's other clients, possible duplicates first. */
export function MergeSection({ client, workspace }: ClientSectionProps) {
  const clients = useClients(client.orgId);
  const maskValues = useValueMask(workspace);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [duplicateId, setDuplicateId] = useState<string | null>(null);
  const findCandidates = useCallback(
    (text: string) =>
      sortByScore(
        searchClients(clients, text, maskValues).filter(
          ({ id, ownerId }) => id !== client.id && ownerId === client.ownerId,
        ),
        (other) => (findDuplicateReason(client, other) ? 1 : 0),
      ),
    [clients, client, maskValues],
  );
  const isOwner = canEditRecord(workspace, client);

  function renderCandidate(other: Client) {
    const reason = findDuplicateReason(client, other);
    function selectCandidate() {
      setIsPickerVisible(false);
      setDuplicateId(other.id);
    }
    return (
      <ListRow
        title={other.name}
        subtitle={describeContact(other)}
        leading={<Thumbnail name={other.name} shape="circle" size={40} />}
        onPress={selectCandidate}
      >
        {reason && (
          <Stack direction="row">
            <Badge label={`Same ${reason}`} tone="warning" />
          </Stack>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={Merge}
          title="Merge a duplicate"
          description={
            isOwner
              ? 'Bring another client into this one'
              : 'Assign both to one member, who can then merge them'
          }
          onPress={isOwner ? () => setIsPickerVisible(true) : undefined}
        />
      </SettingsGroup>
      <PickerSheet
        visible={isPickerVisible}
        title="Choose the duplicate"
        searchLabel="Search your clients"
        emptyMessage="You have no other clients to merge with."
        findItems={findCandidates}
        renderItem={renderCandidate}
        onClose={() => setIsPickerVisible(false)}
      />
      <MergeSheet
        client={client}
        workspace={workspace}
        duplicateId={duplicateId}
        onClose={() => setDuplicateId(null)}
      />
    </>
  );
}
