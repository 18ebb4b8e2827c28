import type { ComponentType } from 'react';
import type { ScreenProps, StackParamList, TabParamList } from '../../types';

export type StackRouteName = Exclude<keyof StackParamList, 'Tabs'>;

export type RouteTable = { [Name in StackRouteName]?: ComponentType<ScreenProps<Name>> } & {
  [Name in keyof TabParamList]?: ComponentType;
};
