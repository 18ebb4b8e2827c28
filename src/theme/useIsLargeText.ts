import { useWindowDimensions } from 'react-native';

/** The window width in dp, divided by the font scale, below which side-by-side text breaks inside words. */
const MIN_SCALED_WIDTH = 260;

/** True when rows should stack their parts and drop decoration to leave the width to their text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
