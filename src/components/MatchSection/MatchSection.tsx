import { type Client, type Match, type Product, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import type { Workspace } from '../../workspaces';
import { MatchRow } from '../MatchRow';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';

const PREVIEW_COUNT = 4;

interface MatchSectionProps {
  record: Client | Product;
  workspace: Workspace;
  matches: readonly Match[];
}

/** A client's best matching products, or a product's best matching clients. */
export function MatchSection({ record, workspace, matches }: MatchSectionProps) {
  const navigation = useNavigation();
  const { productNoun, usesAreas } = TEMPLATES[workspace.templateId];
  const isClient = 'needs' in record;
  const noun = isClient ? productNoun.plural : 'clients';
  const title = `Matching ${noun}`;
  const openList = (mode: 'matches' | 'find') =>
    navigation.navigate(
      'FindMatches',
      isClient ? { clientId: record.id, mode } : { productId: record.id, mode },
    );

  if (!isClient && record.availability !== 'available') {
    return <SettingsGroup title={title} footnote={`Only available ${productNoun.plural} are matched.`} />;
  }
  const emptyMessage = `No matches yet. A match needs ${usesAreas ? 'a preferred area, or ' : ''}a price within budget and every need in the description.`;
  return (
    <View role="region" aria-label={title}>
      <SettingsGroup title={title} footnote={matches.length === 0 ? emptyMessage : undefined}>
        {matches.slice(0, PREVIEW_COUNT).map((match) => (
          <MatchRow
            key={match.client.id + match.product.id}
            match={match}
            side={isClient ? 'product' : 'client'}
            workspace={workspace}
          />
        ))}
        {matches.length > PREVIEW_COUNT && (
          <SettingsItem title={`Show all ${matches.length} matches`} onPress={() => openList('matches')} />
        )}
        <SettingsItem
          title={`Find ${noun}`}
          description="Ranked by budget and needs"
          icon={Search}
          onPress={() => openList('find')}
        />
      </SettingsGroup>
    </View>
  );
}
