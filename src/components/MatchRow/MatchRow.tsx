import {
  CLIENT_STATUS_LABELS,
  formatBudget,
  getMatchConflicts,
  getMatchReasons,
  getMatchTier,
  isOpenClient,
  type Match,
  type MatchReason,
} from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { formatProductFacts } from '../../products';
import type { Tone } from '../../theme';
import type { Workspace } from '../../workspaces';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { ProductStateBadge, ProductStateButton } from '../ProductStateButton';
import { ProductThumbnail } from '../ProductThumbnail';
import { Stack } from '../Stack';
import { Thumbnail } from '../Thumbnail';

const REASON_TONES: Record<MatchReason['kind'], Tone> = {
  area: 'neutral',
  within_budget: 'success',
  over_budget: 'warning',
  under_budget: 'neutral',
  keywords: 'neutral',
};

interface MatchRowProps {
  match: Match;
  /** The half of the pair that the row shows and opens. */
  side: 'client' | 'product';
  workspace: Workspace;
  /** Find scores on another scale, so it names the score differently. */
  scoreLabel?: 'match' | 'fit';
}

export const MatchRow = memo(function MatchRow({
  match,
  side,
  workspace,
  scoreLabel = 'match',
}: MatchRowProps) {
  const navigation = useNavigation();
  const { client, product } = match;
  const { currency } = workspace;
  const { intent, minimumBedrooms, propertyTypes } = client.customFields;
  const requirements = {
    intent: intent && `to ${String(intent).toLowerCase()}`,
    bedrooms: minimumBedrooms && `${String(minimumBedrooms)}+ bed`,
    type: [propertyTypes].flat().join(' or '),
  };
  const rowProps =
    side === 'product'
      ? {
          title: product.name,
          subtitle: formatProductFacts(product, workspace),
          leading: <ProductThumbnail product={product} />,
          onPress: () => navigation.navigate('ProductDetail', { productId: product.id }),
        }
      : {
          title: client.name,
          subtitle: [formatBudget(client, currency), requirements.bedrooms, requirements.type, intent]
            .filter(Boolean)
            .join(' · '),
          leading: <Thumbnail name={client.name} />,
          onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
        };
  return (
    <ListRow {...rowProps} trailing={<ProductStateButton client={client} product={product} />}>
      <Stack direction="row" gap="xs" wrap>
        <Badge
          label={`${Math.round(match.score * 100)}% ${scoreLabel}`}
          tone={getMatchTier(match) === 'usable' ? 'accent' : 'neutral'}
        />
        <ProductStateBadge client={client} product={product} />
        {side === 'client' && !isOpenClient(client) && <Badge label={CLIENT_STATUS_LABELS[client.status]} />}
        {getMatchConflicts(match).map(
          (criterion) =>
            // The reasons state the amount of a budget conflict.
            criterion !== 'budget' && (
              <Badge
                key={criterion}
                label={`Wants ${requirements[criterion]}`}
                tone="warning"
                icon={TriangleAlert}
              />
            ),
        )}
        {getMatchReasons(match, currency).map(({ kind, text }) => (
          <Badge key={kind} label={text} tone={REASON_TONES[kind]} />
        ))}
      </Stack>
    </ListRow>
  );
});
