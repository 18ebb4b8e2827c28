import type { LucideIcon } from 'lucide-react-native';

export type IconComponent = LucideIcon;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconComponent;
}
