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
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.xxl,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.shadows.floating,
  },
  pressed: theme.states.pressed,
}));
