import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
  },
  quote: {
    marginVertical: theme.spacing.xs,
    paddingLeft: theme.spacing.sm,
    borderLeftWidth: 2 * theme.borderWidth,
    borderLeftColor: theme.colors.divider,
  },
}));
