import { type Client, type Product, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { Header, MatchRow, MinorEmptyState, Screen, UnavailableScreen, VirtualList } from '../../components';
import { useMatches } from '../../hooks/useMatches';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';

function MatchList({ record, mode }: { record: Client | Product; mode: 'matches' | 'find' }) {
  const navigation = useNavigation();
  const { templateId, currency } = useWorkspaceById(record.orgId);
  const matches = useMatches(record, mode);
  const isClient = 'needs' in record;
  const noun = isClient ? TEMPLATES[templateId].productNoun.plural : 'clients';
  const hint = isClient ? "Check this client's budget and needs" : 'Check the price and the description';
  return (
    <Screen
      header={
        <Header
          title={`${mode === 'find' ? 'Find' : 'Matching'} ${noun}`}
          caption={`For ${record.name}`}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <VirtualList
        data={matches}
        keyExtractor={({ client, product }) => client.id + product.id}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            side={isClient ? 'product' : 'client'}
            currency={currency}
            scoreLabel={mode === 'find' ? 'fit' : 'match'}
          />
        )}
        ListEmptyComponent={
          <MinorEmptyState icon={SearchX} message={`No ${noun} come close. ${hint}, or add more ${noun}.`} />
        }
      />
    </Screen>
  );
}

export function FindMatchesScreen({ route: { params } }: ScreenProps<'FindMatches'>) {
  const client = useRecord('clients', 'clientId' in params ? params.clientId : null);
  const product = useRecord('products', 'productId' in params ? params.productId : null);
  const record = client ?? product;
  return record ? <MatchList record={record} mode={params.mode} /> : <UnavailableScreen noun="item" />;
}
