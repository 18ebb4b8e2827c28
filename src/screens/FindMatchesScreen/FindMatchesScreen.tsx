import {
  type Client,
  getMatchConflicts,
  MATCH_CRITERION_LABELS,
  type MatchCriterion,
  type Product,
  TEMPLATES,
} from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import {
  ChipGroup,
  Header,
  MatchRow,
  MinorEmptyState,
  Screen,
  UnavailableScreen,
  VirtualList,
} from '../../components';
import { useMatches } from '../../hooks/useMatches';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { getOptions } from '../../utils/getOptions';

function MatchList({ record, mode }: { record: Client | Product; mode: 'matches' | 'find' }) {
  const navigation = useNavigation();
  const workspace = useWorkspaceById(record.orgId);
  const { templateId } = workspace;
  const allMatches = useMatches(record, mode);
  const [requiredCriteria, setRequiredCriteria] = useState<MatchCriterion[]>([]);
  const matches = useMemo(
    () =>
      allMatches.filter((match) =>
        requiredCriteria.every((criterion) => !getMatchConflicts(match).includes(criterion)),
      ),
    [allMatches, requiredCriteria],
  );
  const filterOptions = getOptions(MATCH_CRITERION_LABELS)
    .filter(({ value }) => value === 'budget' || templateId === 'real_estate')
    .map(({ value, label }) => ({ value, label: `Fits ${label.toLowerCase()}` }));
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
            workspace={workspace}
            scoreLabel={mode === 'find' ? 'fit' : 'match'}
          />
        )}
        ListHeaderComponent={
          <ChipGroup<MatchCriterion>
            multiple
            scroll
            label="Filter"
            options={filterOptions}
            value={requiredCriteria}
            onChange={setRequiredCriteria}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <MinorEmptyState
            icon={SearchX}
            message={`No ${noun} come close. ${allMatches.length > 0 ? 'Turn a filter off' : hint}, or add more ${noun}.`}
          />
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
