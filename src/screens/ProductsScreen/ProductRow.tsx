import { AVAILABILITY_LABELS, formatMoney, type Product, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Badge, ListRow, ProductThumbnail, Stack, Text } from '../../components';
import type { Workspace } from '../../workspaces';

export const ProductRow = memo(function ProductRow({
  product,
  workspace,
}: {
  product: Product;
  workspace: Workspace;
}) {
  const navigation = useNavigation();
  const details = [TEMPLATES[workspace.templateId].usesAreas && product.area, product.category];
  return (
    <ListRow
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ProductThumbnail product={product} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <Stack direction="row" gap="sm" wrap>
        <Text variant="label" color={product.price ? 'textPrimary' : 'textTertiary'}>
          {product.price ? formatMoney(product.price, workspace.currency) : 'No price'}
        </Text>
        {product.availability !== 'available' && <Badge label={AVAILABILITY_LABELS[product.availability]} />}
      </Stack>
    </ListRow>
  );
});
