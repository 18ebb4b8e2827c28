import { PRODUCT_FIELD_LABELS, type Product, TEMPLATES } from '@cuemark/domain';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { canEditRecord } from '../../clients';
import {
  AttachmentList,
  ConflictBanner,
  Deferred,
  DetailItem,
  FieldValueGroup,
  MatchSection,
  MediaBars,
  ProductHistory,
  RecordHeader,
  Screen,
  SettingsGroup,
  UnavailableScreen,
  useHasActiveMedia,
} from '../../components';
import { useMatches } from '../../hooks/useMatches';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { deleteProduct } from '../../products';
import type { ScreenProps } from '../../types';
import type { Workspace } from '../../workspaces';
import { ProductFeedback } from './ProductFeedback';
import { ProductOverview } from './ProductOverview';
import { ProductShareSheet } from './ProductShareSheet';

function MatchingClients({ product, workspace }: { product: Product; workspace: Workspace }) {
  return <MatchSection record={product} workspace={workspace} matches={useMatches(product, 'matches')} />;
}

export function ProductDetailScreen({ route, navigation }: ScreenProps<'ProductDetail'>) {
  const { productId } = route.params;
  const { database } = useServices();
  const product = useRecord('products', productId);
  const workspace = useWorkspaceById(product?.orgId ?? null);
  const hasActiveMedia = useHasActiveMedia();
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);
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
          actions={[{ icon: Share, label: 'Share', onPress: () => setIsShareSheetVisible(true) }]}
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
      <Deferred>
        <MatchingClients product={product} workspace={workspace} />
        <ProductHistory record={product} workspace={workspace} />
        <ProductFeedback product={product} workspace={workspace} />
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
      </Deferred>
      <ProductShareSheet
        visible={isShareSheetVisible}
        product={product}
        workspace={workspace}
        onClose={() => setIsShareSheetVisible(false)}
      />
    </Screen>
  );
}
