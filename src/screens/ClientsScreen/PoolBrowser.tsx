import {
  type Client,
  CLIENT_FIELD_LABELS,
  computeRisk,
  formatBudget,
  type Organization,
} from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import {
  AssignmentHistory,
  BottomSheet,
  Button,
  ClientBadges,
  DetailItem,
  ListRow,
  PoolList,
  SearchBar,
  SettingsGroup,
  Text,
  Thumbnail,
  useAsyncAction,
  useToast,
} from '../../components';
import { useClientCounter } from '../../hooks/useOrganization';
import { usePoolQuery } from '../../hooks/useOrganizationQueries';
import { useRiskContext } from '../../hooks/useRiskContext';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/format';

function PooledClientDetails({ client, organization }: { client: Client; organization: Organization }) {
  const details = {
    [CLIENT_FIELD_LABELS.company]: client.company,
    [CLIENT_FIELD_LABELS.needs]: client.needs,
    Budget: formatBudget(client, organization.currency),
    [CLIENT_FIELD_LABELS.preferredAreas]: client.preferredAreas.join(', '),
    'Last follow-up': client.lastFollowUpAt === null ? 'None yet' : formatDate(client.lastFollowUpAt),
  };
  return (
    <>
      <SettingsGroup>
        {Object.entries(details).map(([label, value]) =>
          value ? <DetailItem key={label} label={label} value={value} /> : null,
        )}
      </SettingsGroup>
      <AssignmentHistory orgId={organization.id} client={client} />
    </>
  );
}

export function PoolBrowser({ organization }: { organization: Organization }) {
  const { id: orgId, currency, poolClaimLimit } = organization;
  const navigation = useNavigation();
  const { organizationApi } = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const workspace = useWorkspaceById(orgId);
  const riskContext = useRiskContext(workspace);
  const clientCount = useClientCounter(orgId)(workspace.userId);
  const [searchText, setSearchText] = useState('');
  const query = usePoolQuery(orgId, useDeferredValue(searchText));
  const [openClient, setOpenClient] = useState<Client | null>(null);
  const [claimedClientId, setClaimedClientId] = useState<string | null>(null);
  const [claimClient, isClaiming] = useAsyncAction(async ({ id: clientId, name }: Client) => {
    setClaimedClientId(clientId);
    try {
      await organizationApi.claimClient(orgId, clientId);
      showToast(`You claimed ${name}`, {
        label: 'Open',
        onPress: () => navigation.navigate('ClientDetail', { clientId }),
      });
    } finally {
      // A refusal can also mean that the list is stale.
      setOpenClient(null);
      void queryClient.invalidateQueries();
    }
  });
  const getClaimProps = (client: Client) => ({
    label: 'Claim',
    'aria-label': `Claim ${client.name}`,
    busy: isClaiming && client.id === claimedClientId,
    disabled: isClaiming && client.id !== claimedClientId,
    onPress: () => claimClient(client),
  });

  return (
    <>
      <SearchBar label="Search the pool" value={searchText} onChangeText={setSearchText}>
        <Text
          variant="supporting"
          color="textSecondary"
        >{`You hold ${clientCount} of at most ${poolClaimLimit} clients.`}</Text>
      </SearchBar>
      <PoolList
        query={query}
        isSearching={searchText !== ''}
        renderClient={(client) => (
          <ListRow
            title={client.name}
            subtitle={[formatBudget(client, currency), client.needs].filter(Boolean).join(' · ')}
            leading={<Thumbnail name={client.name} />}
            trailing={<Button {...getClaimProps(client)} variant="tinted" size="small" />}
            onPress={() => setOpenClient(client)}
          >
            <ClientBadges client={client} priority={computeRisk(client, riskContext).priority} />
          </ListRow>
        )}
      />
      <BottomSheet
        visible={openClient !== null}
        title={openClient?.name ?? ''}
        footer={openClient && <Button {...getClaimProps(openClient)} />}
        onClose={() => setOpenClient(null)}
      >
        {openClient && <PooledClientDetails client={openClient} organization={organization} />}
      </BottomSheet>
    </>
  );
}
