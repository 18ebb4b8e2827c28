import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: theme.colors.accentContainer },
  touchable: { flex: 1 },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: 10,
    paddingHorizontal: theme.spacing.lg,
  },
  body: { flex: 1 },
  value: { maxWidth: '55%' },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: theme.spacing.md },
  disabled: theme.states.disabled,
}));
