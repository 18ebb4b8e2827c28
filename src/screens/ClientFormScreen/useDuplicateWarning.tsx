import { type Client, type ClientFormValues, getClientEmails, getClientPhones } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { Dialog, SettingsGroup, SettingsItem } from '../../components';
import { deferLookup, type Duplicate, type DuplicateReport, findDuplicates } from '../../duplicates';
import { useMemberName } from '../../hooks/useMemberName';
import { useServices } from '../../hooks/useServices';
import { runInBackground } from '../../utils/logError';

const MAX_ROW_COUNT = 3;
const EMPTY_IDENTITY = { name: '', company: null, phone: null, email: null };

const getIdentityValues = (client: ClientFormValues | Client) => [
  client.name,
  ...getClientPhones(client),
  ...getClientEmails(client),
];

function DuplicateItem({ client, reason, onPress }: Duplicate & { onPress: () => void }) {
  const holderName = useMemberName(client.orgId, client.ownerId);
  const description = holderName ? `Same ${reason} · ${holderName}` : `Same ${reason}`;
  return <SettingsItem icon={User} title={client.name} description={description} onPress={onPress} />;
}

function HolderItem({ orgId, assigneeId }: { orgId: string | null; assigneeId: string | null }) {
  const holderName = useMemberName(orgId, assigneeId);
  return assigneeId === null ? (
    <SettingsItem icon={Users} title="A client in the pool" description="You can claim them instead." />
  ) : (
    <SettingsItem
      icon={Lock}
      title={`A client of ${holderName ?? 'yours'}`}
      description={holderName ? 'Check with them before you get in touch.' : 'Not on this device yet.'}
    />
  );
}

/**
 * `confirmSave` resolves to true when the values match no other client, or the user saves anyway.
 * After the save, `deferFailedLookup` has a lookup that the server did not answer repeated.
 */
export function useDuplicateWarning(orgId: string | null, client: Client | undefined) {
  const navigation = useNavigation();
  const services = useServices();
  const [warning, setWarning] = useState<DuplicateReport & { resolve: (isConfirmed: boolean) => void }>();
  const reportRef = useRef<DuplicateReport>(undefined);
  // Has the server load the organisation's clients while the user types.
  useQuery({
    queryKey: ['duplicateLookup', orgId],
    queryFn:
      orgId && !client
        ? () =>
            services.organizationApi.findDuplicateHolders({ orgId, client: EMPTY_IDENTITY, excludedIds: [] })
        : skipToken,
    retry: false,
  });

  async function confirmSave(values: ClientFormValues): Promise<boolean> {
    const storedValues = client ? getIdentityValues(client) : [];
    if (getIdentityValues(values).every((value) => storedValues.includes(value))) return true;
    const report = await findDuplicates(services, orgId, { ...values, id: client?.id });
    reportRef.current = report;
    if (report.duplicates.length + report.assigneeIds.length === 0) return true;
    return new Promise((resolve) => setWarning({ ...report, resolve }));
  }

  function deferFailedLookup(clientId: string) {
    if (reportRef.current?.isComplete === false)
      runInBackground('Deferring a lookup', deferLookup(services.database, clientId, reportRef.current));
  }

  function closeDialog(isConfirmed: boolean) {
    warning?.resolve(isConfirmed);
    setWarning(undefined);
  }

  function openClient(clientId: string) {
    closeDialog(false);
    navigation.navigate('ClientDetail', { clientId });
  }

  const dialog = (
    <Dialog
      visible={warning !== undefined}
      title="Is this a duplicate?"
      message="This looks like someone who is already a client."
      onClose={() => closeDialog(false)}
      actions={[
        { label: 'Save anyway', onPress: () => closeDialog(true) },
        { label: 'Keep editing', variant: 'outlined', onPress: () => closeDialog(false) },
      ]}
    >
      <SettingsGroup>
        {warning?.duplicates.slice(0, MAX_ROW_COUNT).map((duplicate) => (
          <DuplicateItem
            key={duplicate.client.id}
            {...duplicate}
            onPress={() => openClient(duplicate.client.id)}
          />
        ))}
        {warning?.assigneeIds.slice(0, MAX_ROW_COUNT).map((assigneeId) => (
          <HolderItem key={assigneeId ?? 'pool'} orgId={orgId} assigneeId={assigneeId} />
        ))}
      </SettingsGroup>
    </Dialog>
  );
  return { confirmSave, deferFailedLookup, dialog };
}
