import type { Client } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import {
  AssignSheet,
  Button,
  Header,
  ManagerGuard,
  Screen,
  SearchBar,
  SelectField,
  Stack,
  useReleaseClients,
} from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { getMemberName } from '../../organizations';
import { useStyles } from './AssignClientsScreen.styles';
import { AssignedClientSelector, PooledClientSelector } from './ClientSelectors';
import { useDeletePooledClients } from './useDeletePooledClients';

const TITLE = 'Assign clients';
// Neither is a valid user id.
const POOL_SOURCE = '_pool';
const ALL_MEMBERS_SOURCE = '_all';

function AssignmentTool({ view }: { view: OrganizationView }) {
  const { id: orgId } = view.organization;
  const styles = useStyles();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [source, setSource] = useState(ALL_MEMBERS_SOURCE);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<readonly Client[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectorProps = { orgId, query: useDeferredValue(query), selection, onChange: setSelection };
  const sourceOptions = [
    { value: ALL_MEMBERS_SOURCE, label: 'All members' },
    { value: POOL_SOURCE, label: 'The pool' },
    ...view.managedMembers.map((member) => ({ value: member.userId, label: getMemberName(member) })),
  ];

  function selectSource(value: string) {
    setSource(value);
    setSelection([]);
  }

  function resetSelection() {
    setSelection([]);
    void queryClient.invalidateQueries();
  }
  const [releaseClients, isReleasing] = useReleaseClients(orgId, resetSelection, resetSelection);
  const [deleteClients, isDeleting] = useDeletePooledClients(orgId, resetSelection);
  const buttonProps = { disabled: selection.length === 0, style: styles.button };

  return (
    <Screen
      header={
        <Header title={TITLE} caption={`${selection.length} selected`} onBack={() => navigation.goBack()} />
      }
      footer={
        <Stack direction="row" gap="sm" align="stretch">
          {source === POOL_SOURCE ? (
            <Button
              {...buttonProps}
              label="Delete"
              variant="outlined"
              busy={isDeleting}
              onPress={() => deleteClients(selection.map(({ id }) => id))}
            />
          ) : (
            <Button
              {...buttonProps}
              label="Release"
              variant="outlined"
              busy={isReleasing}
              onPress={() => releaseClients(selection)}
            />
          )}
          <Button {...buttonProps} label="Assign to…" onPress={() => setIsSheetVisible(true)} />
        </Stack>
      }
    >
      <SearchBar label="Search clients" value={query} onChangeText={setQuery}>
        <SelectField label="From" options={sourceOptions} value={source} onChange={selectSource} />
      </SearchBar>
      {source === POOL_SOURCE ? (
        <PooledClientSelector {...selectorProps} />
      ) : (
        <AssignedClientSelector
          {...selectorProps}
          assigneeId={source === ALL_MEMBERS_SOURCE ? null : source}
        />
      )}
      <AssignSheet
        visible={isSheetVisible}
        view={view}
        clients={selection}
        onSettled={resetSelection}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

export function AssignClientsScreen() {
  return <ManagerGuard title={TITLE} screen={AssignmentTool} />;
}
