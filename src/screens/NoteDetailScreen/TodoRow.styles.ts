import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: theme.spacing.xxs },
  content: { flex: 1, paddingRight: theme.spacing.xs, paddingBottom: theme.spacing.md },
  // The negative margin keeps the chips close to the text, whose target stays 48 dp.
  text: {
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.md,
    paddingRight: theme.spacing.sm,
    marginBottom: -theme.spacing.sm,
  },
  doneText: { textDecorationLine: 'line-through' },
}));
