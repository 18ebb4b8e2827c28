import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
  },
  search: { flex: 1 },
  list: { paddingBottom: theme.sizes.listBottomPadding },
}));
