import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  summary: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: theme.spacing.xxs,
    overflow: 'hidden',
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.surfaceVariant,
  },
  segment: { minWidth: theme.spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: theme.radii.capsule },
  fill: { flex: 1 },
}));
