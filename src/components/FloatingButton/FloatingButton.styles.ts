import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  button: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: theme.spacing.xxl,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.shadows.floating,
  },
  labelledButton: { paddingLeft: theme.spacing.xl, paddingRight: theme.spacing.xxl },
  pressed: theme.states.pressed,
}));
