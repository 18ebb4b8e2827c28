import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  toast: {
    minHeight: theme.sizes.touchTarget,
    maxWidth: '96%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    backgroundColor: theme.colors.textPrimary,
    boxShadow: theme.shadows.floating,
  },
  error: { backgroundColor: theme.colors.error },
  message: { flexShrink: 1, paddingVertical: theme.spacing.md },
  action: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: theme.states.pressed,
}));
