import type { TemplateId } from '@cuemark/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { IconComponent } from './types';

export const TEMPLATE_ICONS: Record<TemplateId, IconComponent> = {
  general: Package,
  real_estate: House,
  education: GraduationCap,
  retail: ShoppingBag,
};
