import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  tabContent: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  readingCard: {
    gap: theme.spacing.xxl,
    paddingTop: theme.spacing.xxl,
    paddingHorizontal: theme.spacing.xl,
    paddingBottom: theme.spacing.xxl,
  },
  row: { gap: theme.spacing.xs, padding: theme.spacing.lg },
  activeRow: { backgroundColor: theme.colors.activeSegmentBackground },
  fill: { flex: 1 },
  inlineIconButton: { margin: -theme.spacing.md },
}));
