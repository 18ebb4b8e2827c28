import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  target: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.sm,
    borderWidth: 1.5,
    borderColor: theme.colors.outline,
  },
  checked: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
  pressed: { boxShadow: `0 0 0 6px ${theme.colors.accentContainer}` },
  label: { flexShrink: 1 },
  disabled: theme.states.disabled,
}));
