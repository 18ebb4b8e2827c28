import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  search: {
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
  },
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  summary: { paddingTop: theme.spacing.md, paddingHorizontal: 18 },
  list: { paddingBottom: theme.sizes.listBottomPadding },
  match: { color: theme.colors.textPrimary, backgroundColor: theme.colors.activeSegmentBackground },
  importProgress: { margin: theme.spacing.md, marginBottom: 0 },
}));
