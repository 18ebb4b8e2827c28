import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  content: { padding: theme.spacing.lg, paddingBottom: theme.spacing.xxxl, gap: theme.spacing.lg },
  bar: {
    minHeight: theme.sizes.touchTarget,
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  barTitle: { flex: 1, columnGap: theme.spacing.sm },
  track: {
    height: theme.spacing.sm,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.divider,
  },
}));
