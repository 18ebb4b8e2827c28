import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  target: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: theme.radii.md,
  },
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.md,
  },
  label: { flexShrink: 1 },
  small: { minHeight: 36, paddingHorizontal: theme.spacing.md, gap: 6 },
  medium: { minHeight: 48, paddingHorizontal: theme.spacing.lg },
  large: { minHeight: 56, paddingHorizontal: theme.spacing.lg, borderRadius: theme.radii.lg },
  narrowPadding: { paddingHorizontal: theme.spacing.sm },
  filled: { backgroundColor: theme.colors.accent },
  tinted: { backgroundColor: theme.colors.accentContainer },
  outlined: { borderWidth: theme.borderWidth, borderColor: theme.colors.outline },
  destructive: { backgroundColor: theme.colors.error },
  text: { paddingHorizontal: theme.spacing.sm },
  ...theme.states,
}));
