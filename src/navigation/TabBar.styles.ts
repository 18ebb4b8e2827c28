import { createStyles } from '../theme';

export const useStyles = createStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderTopColor: theme.colors.divider,
    borderTopWidth: theme.borderWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: theme.spacing.xxs, paddingVertical: theme.spacing.sm },
  pressed: theme.states.pressed,
  indicator: {
    borderRadius: theme.radii.capsule,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
  },
  selectedIndicator: { backgroundColor: theme.colors.accentContainer },
}));
