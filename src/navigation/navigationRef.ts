import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParamList } from '../types';

/** Navigation for callers outside the React tree. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
