import { AVAILABILITY_LABELS, formatMoney, type Product, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Image } from 'react-native';
import { Badge, Stack, Text, Touchable } from '../../components';
import { useCoverPhoto } from '../../hooks/useCoverPhoto';
import { useMemberName } from '../../hooks/useMemberName';
import type { Workspace } from '../../workspaces';
import { useStyles } from './ProductDetailScreen.styles';

export function ProductOverview({ product, workspace }: { product: Product; workspace: Workspace }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const photo = useCoverPhoto(product.id);
  const ownerName = useMemberName(product.orgId, product.ownerId);
  return (
    <>
      {photo && (
        <Touchable
          aria-label="Open photo"
          style={styles.photoFrame}
          onPress={() => navigation.navigate('Attachment', { attachmentId: photo.attachmentId })}
        >
          <Image source={{ uri: photo.uri }} style={styles.photo} />
        </Touchable>
      )}
      <Stack gap="sm">
        <Text role="heading" variant="headline" selectable>
          {product.name}
        </Text>
        {product.price ? (
          <Text variant="figure">{formatMoney(product.price, workspace.currency)}</Text>
        ) : null}
        <Stack direction="row" gap="xs" wrap>
          <Badge
            label={AVAILABILITY_LABELS[product.availability]}
            tone={product.availability === 'available' ? 'success' : 'warning'}
          />
          {TEMPLATES[workspace.templateId].usesAreas && product.area ? (
            <Badge label={product.area} icon={MapPin} />
          ) : null}
          {product.category ? <Badge label={product.category} /> : null}
          {ownerName ? <Badge label={`Added by ${ownerName}`} /> : null}
        </Stack>
      </Stack>
      {product.description ? (
        <Text variant="prose" selectable>
          {product.description}
        </Text>
      ) : null}
    </>
  );
}
