import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  // The row container keeps the badge at its content size in both column and row parents.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.sm,
  },
  quiet: { paddingVertical: 0, paddingLeft: 0, paddingRight: theme.spacing.xs },
  label: { flexShrink: 1 },
}));
