import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  target: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.md,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.capsule },
  tinted: { backgroundColor: theme.colors.accentContainer },
  filled: { backgroundColor: theme.colors.accent },
  pressed: { ...theme.states.pressed, backgroundColor: theme.colors.surfaceVariant },
  disabled: theme.states.disabled,
}));
