import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  list: { paddingBottom: theme.spacing.xxxl },
  charts: { padding: theme.spacing.lg },
  bar: {
    minHeight: theme.sizes.touchTarget,
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  track: {
    height: theme.spacing.sm,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.divider,
  },
  fill: { flex: 1 },
  halfWidth: { width: '50%' },
  workload: {
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xs,
    borderTopWidth: theme.borderWidth,
    borderTopColor: theme.colors.divider,
  },
  memberName: { paddingHorizontal: theme.spacing.lg },
  figures: { paddingHorizontal: theme.spacing.sm },
  figure: { minHeight: theme.sizes.touchTarget, justifyContent: 'center', paddingLeft: theme.spacing.sm },
  figureValue: { fontFamily: theme.typography.mono.fontFamily },
}));
