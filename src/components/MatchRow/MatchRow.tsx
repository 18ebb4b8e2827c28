import { formatBudget, formatMoney, getMatchReasons, type Match, type MatchReason } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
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
  currency: string;
  /** Find scores on another scale, so it names the score differently. */
  scoreLabel?: 'match' | 'fit';
}

export const MatchRow = memo(function MatchRow({
  match,
  side,
  currency,
  scoreLabel = 'match',
}: MatchRowProps) {
  const navigation = useNavigation();
  const { client, product } = match;
  const rowProps =
    side === 'product'
      ? {
          title: product.name,
          subtitle: [product.area, product.price && formatMoney(product.price, currency)]
            .filter(Boolean)
            .join(' · '),
          leading: <ProductThumbnail product={product} />,
          onPress: () => navigation.navigate('ProductDetail', { productId: product.id }),
        }
      : {
          title: client.name,
          subtitle: formatBudget(client, currency),
          leading: <Thumbnail name={client.name} />,
          onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
        };
  return (
    <ListRow {...rowProps}>
      <Stack direction="row" gap="xs" wrap>
        <Badge label={`${Math.round(match.score * 100)}% ${scoreLabel}`} tone="accent" />
        {getMatchReasons(match, currency).map(({ kind, text }) => (
          <Badge key={kind} label={text} tone={REASON_TONES[kind]} />
        ))}
      </Stack>
    </ListRow>
  );
});
