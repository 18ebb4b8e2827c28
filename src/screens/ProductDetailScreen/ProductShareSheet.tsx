import type { Product } from '@cuemark/domain';
import Share from 'lucide-react-native/icons/share';
import type { Ref } from 'react';
import { Image, View } from 'react-native';
import { BottomSheet, Button, Stack, Text, useAsyncAction, useImageSharing } from '../../components';
import { useCoverPhoto } from '../../hooks/useCoverPhoto';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { formatProductFacts } from '../../products';
import { lightTheme, ThemeOverride } from '../../theme';
import type { Workspace } from '../../workspaces';
import { useStyles } from './ProductDetailScreen.styles';

const MAX_DESCRIPTION_LINE_COUNT = 8;

function ProductCard({ product, facts, ref }: { product: Product; facts: string; ref: Ref<View> }) {
  const styles = useStyles();
  const photo = useCoverPhoto(product.id);
  const { name, phone, email } = useProfile().businessCard;
  const contactText = [name, phone, email].filter(Boolean).join(' · ');
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {photo && <Image source={{ uri: photo.uri }} style={styles.photo} />}
      <Stack gap="sm" style={styles.cardTexts}>
        <Text variant="headline">{product.name}</Text>
        {facts ? (
          <Text variant="label" color="accent">
            {facts}
          </Text>
        ) : null}
        {product.description ? (
          <Text numberOfLines={MAX_DESCRIPTION_LINE_COUNT}>{product.description}</Text>
        ) : null}
        {contactText ? (
          <Text variant="supporting" color="textSecondary">
            {contactText}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

interface ProductShareSheetProps {
  visible: boolean;
  product: Product;
  workspace: Workspace;
  onClose: () => void;
}

/** The share sheet takes a file or a text but not both, so the photo and the facts go into one image. */
export function ProductShareSheet({ product, workspace, ...sheetProps }: ProductShareSheetProps) {
  const styles = useStyles();
  const { sharing } = useServices().dependencies;
  const { viewRef, shareImage, isSharing } = useImageSharing(product.name);
  const facts = formatProductFacts(product, workspace);
  const [shareText] = useAsyncAction(() =>
    sharing.shareText([product.name, facts, product.description].filter(Boolean).join('\n')),
  );
  return (
    <BottomSheet
      {...sheetProps}
      title="Share"
      footer={
        <Stack gap="sm">
          <Button icon={Share} label="Share as image" busy={isSharing} onPress={shareImage} />
          <Button label="Share as text" variant="outlined" onPress={shareText} />
        </Stack>
      }
    >
      <View style={styles.photoFrame}>
        <ThemeOverride theme={lightTheme}>
          <ProductCard ref={viewRef} product={product} facts={facts} />
        </ThemeOverride>
      </View>
    </BottomSheet>
  );
}
