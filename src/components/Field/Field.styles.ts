import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flex: 1 },
  box: {
    minHeight: theme.sizes.touchTarget + 2 * theme.borderWidth,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.accent, boxShadow: `0 0 0 1px ${theme.colors.accent}` },
  invalid: { borderColor: theme.colors.error },
  focusedInvalid: { boxShadow: `0 0 0 1px ${theme.colors.error}` },
  disabled: theme.states.disabled,
}));
