import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  // With the gap between rows, the minimum height keeps the 48 dp targets of adjacent chips apart.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget - theme.spacing.md,
  },
  stackedRow: { flexDirection: 'column-reverse', gap: theme.spacing.xs },
  text: { flex: 1 },
}));
