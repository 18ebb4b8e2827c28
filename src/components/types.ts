import type { ComponentType } from 'react';

export interface GlyphProps {
  size: number;
  color: string;
  fill?: string;
  strokeWidth?: number;
}

export type IconComponent = ComponentType<GlyphProps>;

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
