import type { Product } from '@cuemark/domain';
import { useCoverPhoto } from '../../hooks/useCoverPhoto';
import { TEMPLATE_ICONS } from '../templateIcons';
import { Thumbnail } from '../Thumbnail';

export function ProductThumbnail({ product }: { product: Product }) {
  return <Thumbnail imageUri={useCoverPhoto(product.id)?.uri} icon={TEMPLATE_ICONS[product.templateId]} />;
}
