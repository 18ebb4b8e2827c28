import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  container: {
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xs,
    gap: theme.spacing.xs,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
  },
  search: { flex: 1 },
  list: { paddingBottom: theme.sizes.listBottomPadding },
}));
