import { PRODUCT_FIELD_LABELS, TEMPLATES } from '@cuemark/domain';
import { canEditRecord } from '../../clients';
import {
  AttachmentList,
  ConflictBanner,
  DetailItem,
  FieldValueGroup,
  MatchSection,
  MediaBars,
  RecordHeader,
  Screen,
  SettingsGroup,
  UnavailableScreen,
  useHasActiveMedia,
} from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { deleteProduct } from '../../products';
import type { ScreenProps } from '../../types';
import { ProductOverview } from './ProductOverview';

export function ProductDetailScreen({ route, navigation }: ScreenProps<'ProductDetail'>) {
  const { productId } = route.params;
  const { database } = useServices();
  const product = useRecord('products', productId);
  const workspace = useWorkspaceById(product?.orgId ?? null);
  const hasActiveMedia = useHasActiveMedia();
  const noun = TEMPLATES[workspace.templateId].productNoun.singular;
  if (!product) return <UnavailableScreen noun={noun} />;

  return (
    <Screen
      scroll
      header={
        <RecordHeader
          noun={noun}
          record={product}
          workspace={workspace}
          deletionConsequence="Its photos and documents are deleted too."
          onEdit={() => navigation.navigate('ProductForm', { productId })}
          onDelete={() => deleteProduct(database, productId)}
        />
      }
      footer={hasActiveMedia && <MediaBars />}
      footerPadded={false}
    >
      <ConflictBanner recordId={productId} />
      <ProductOverview product={product} workspace={workspace} />
      <FieldValueGroup workspace={workspace} scope="product" values={product.attributes} />
      <MatchSection record={product} workspace={workspace} />
      <AttachmentList
        title="Photos and documents"
        parent={{ scope: workspace, productId }}
        readOnly={!canEditRecord(workspace, product)}
      />
      {product.notes ? (
        <SettingsGroup>
          <DetailItem label={PRODUCT_FIELD_LABELS.notes} value={product.notes} />
        </SettingsGroup>
      ) : null}
    </Screen>
  );
}
