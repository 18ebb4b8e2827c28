import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  button: { flexGrow: 1 },
  action: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  halfWidth: { minWidth: '45%' },
  actionContent: { alignItems: 'center', gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
  disabled: theme.states.disabled,
}));
