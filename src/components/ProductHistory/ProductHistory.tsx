import { type Client, type Product, PRODUCT_STATE_LABELS, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useClients, useProducts } from '../../hooks/useWorkspaceRecords';
import { capitalize } from '../../utils/capitalize';
import { formatDate } from '../../utils/format';
import type { Workspace } from '../../workspaces';
import { PagedGroup } from '../PagedGroup';
import { ProductStateButton } from '../ProductStateButton';
import { SettingsItem } from '../SettingsItem';

/** The states of a client's products, or of a product's clients, newest first. */
export function ProductHistory({ record, workspace }: { record: Client | Product; workspace: Workspace }) {
  const navigation = useNavigation();
  const clients = useClients(record.orgId);
  const products = useProducts(record.orgId);
  const isClient = 'needs' in record;
  const pairs = isClient
    ? products.filter(({ id }) => record.productStates[id]).map((product) => ({ client: record, product }))
    : clients
        .filter(({ productStates }) => productStates[record.id])
        .map((client) => ({ client, product: record }));
  const entries = pairs
    .flatMap((pair) => {
      const entry = pair.client.productStates[pair.product.id];
      return entry ? { ...pair, ...entry } : [];
    })
    .sort((left, right) => right.at - left.at);
  if (entries.length === 0) return null;
  const title = `${isClient ? capitalize(TEMPLATES[workspace.templateId].productNoun.singular) : 'Client'} history`;
  return (
    <View role="region" aria-label={title}>
      <PagedGroup
        title={title}
        items={entries}
        renderItem={({ client, product, state, at }) => (
          <SettingsItem
            key={client.id + product.id}
            title={isClient ? product.name : client.name}
            description={`${PRODUCT_STATE_LABELS[state]} · ${formatDate(at)}`}
            trailing={<ProductStateButton client={client} product={product} />}
            onPress={() =>
              isClient
                ? navigation.navigate('ProductDetail', { productId: product.id })
                : navigation.navigate('ClientDetail', { clientId: client.id })
            }
          />
        )}
      />
    </View>
  );
}
