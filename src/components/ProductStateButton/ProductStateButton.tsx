import {
  type Client,
  getProductState,
  type Product,
  PRODUCT_STATE_LABELS,
  type ProductState,
} from '@cuemark/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { setProductState } from '../../clients';
import { useServices } from '../../hooks/useServices';
import type { Tone } from '../../theme';
import { getOptions } from '../../utils/getOptions';
import { ActionSheet } from '../ActionSheet';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { useAsyncAction } from '../useAsyncAction';

const STATE_TONES: Record<ProductState, Tone> = {
  sent: 'neutral',
  viewed: 'accent',
  rejected: 'warning',
  offered: 'success',
};

interface PairProps {
  client: Client;
  product: Product;
}

export function ProductStateBadge({ client, product }: PairProps) {
  const state = getProductState(client, product.id);
  return state ? (
    <Badge label={PRODUCT_STATE_LABELS[state]} tone={STATE_TONES[state]} icon={ListChecks} />
  ) : null;
}

/** Renders nothing for a teammate's client, which only its owner can write. */
export function ProductStateButton({ client, product }: PairProps) {
  const { database, dependencies } = useServices();
  // Undefined until the first press, so that a list mounts no sheets.
  const [isSheetVisible, setIsSheetVisible] = useState<boolean>();
  const [saveState] = useAsyncAction((state: ProductState | null) =>
    setProductState(database, client.id, product.id, state, dependencies.clock.now()),
  );
  if (client.ownerId !== database.ownerId) return null;
  return (
    <>
      <IconButton
        icon={ListChecks}
        label="Set progress"
        color="textSecondary"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible !== undefined && (
        <ActionSheet
          visible={isSheetVisible}
          title={`${client.name} and ${product.name}`}
          onClose={() => setIsSheetVisible(false)}
          actions={[{ value: null, label: 'Not sent' }, ...getOptions(PRODUCT_STATE_LABELS)].map(
            ({ value, label }) => ({
              label,
              selected: value === (getProductState(client, product.id) ?? null),
              onPress: () => saveState(value),
            }),
          )}
        />
      )}
    </>
  );
}
