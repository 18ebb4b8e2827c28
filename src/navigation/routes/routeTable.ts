import type { ComponentType } from 'react';
import type { ScreenProps, StackParamList, TabParamList } from '../../types';

export type StackRouteName = Exclude<keyof StackParamList, 'Tabs'>;

/** Functions, so that a screen's module is evaluated when the screen is first opened. */
export type RouteTable = { [Name in StackRouteName]?: () => ComponentType<ScreenProps<Name>> } & {
  [Name in keyof TabParamList]?: () => ComponentType;
};
