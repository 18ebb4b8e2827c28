import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  ...theme.typography,
  // A long word then wraps inside a flex row in browsers as it does on phones.
  text: { minWidth: 0 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

export const useColorStyles = createStyles((theme) =>
  Object.fromEntries(Object.entries(theme.colors).map(([token, color]) => [token, { color }])),
);
