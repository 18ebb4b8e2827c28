import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  target: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: theme.spacing.xs,
  },
  capsule: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.lg,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.outline,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: theme.colors.accentContainer, borderColor: theme.colors.accent },
  pressed: { ...theme.states.pressed, backgroundColor: theme.colors.surfaceVariant },
  disabled: theme.states.disabled,
}));
