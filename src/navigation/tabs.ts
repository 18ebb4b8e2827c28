import CircleUser from 'lucide-react-native/icons/circle-user';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '../components';
import type { TabParamList } from '../types';

export type TabName = keyof TabParamList;

export const TAB_ICONS: Record<TabName, IconComponent> = {
  Notes: NotebookText,
  Clients: Users,
  Products: Package,
  Assistant: Sparkles,
  Me: CircleUser,
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];
