import { countOccurrences, type Note } from '@cuemark/domain';
import pluralize from 'pluralize';
import { useCallback } from 'react';
import { createClientPredicate } from '../../clients';
import { Button, PickerSheet, SettingsItem } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useRecord } from '../../hooks/useRecords';
import { useAllWorkspacesValueMask } from '../../hooks/useWorkspaceRecords';
import { getNameKey } from '../../utils/compareText';
import { sortByKey } from '../../utils/createIncrementalSort';
import { FilterChip } from './FilterChip';

interface ClientFilterProps {
  notes: readonly Note[];
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

/** Offers the clients that `notes` are linked to. */
export function ClientFilter({ notes, clientId, onChange }: ClientFilterProps) {
  const database = useDatabaseReader();
  const selectedClient = useRecord('clients', clientId);
  const maskValues = useAllWorkspacesValueMask();
  const findClients = useCallback(
    (query: string) => {
      const isMatch = createClientPredicate(query, maskValues);
      const noteCountByClientId = countOccurrences(notes.flatMap((note) => note.clientId ?? []));
      const entries = database
        .getTable('clients')
        .getAll()
        .filter((client) => noteCountByClientId.has(client.id) && isMatch(client))
        .map((client) => ({ id: client.id, client, noteCount: noteCountByClientId.get(client.id) }));
      return sortByKey(entries, ({ client }) => getNameKey(client));
    },
    [database, notes, maskValues],
  );
  return (
    <FilterChip
      label="Client"
      selectedLabel={clientId && (selectedClient?.name ?? 'Former client')}
      renderSheet={(sheetProps) => {
        function selectClient(id: string | null) {
          onChange(id);
          sheetProps.onClose();
        }
        return (
          <PickerSheet
            {...sheetProps}
            searchLabel="Search clients"
            emptyMessage="Link a note to a client, and you can filter by them here."
            findItems={findClients}
            renderItem={({ id, client, noteCount }) => (
              <SettingsItem
                title={client.name}
                description={pluralize('note', noteCount, true)}
                selected={id === clientId}
                onPress={() => selectClient(id)}
              />
            )}
            footer={
              clientId && <Button label="Any client" variant="outlined" onPress={() => selectClient(null)} />
            }
          />
        );
      }}
    />
  );
}
