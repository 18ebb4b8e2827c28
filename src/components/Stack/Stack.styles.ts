import { StyleSheet } from 'react-native';
import { createStyles } from '../../theme';

export const useGapStyles = createStyles((theme) =>
  Object.fromEntries(Object.entries(theme.spacing).map(([token, gap]) => [token, { gap }])),
);

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Inside another row, a row wraps only when its width is bounded.
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});

export const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

export const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});
