import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    paddingLeft: theme.spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  // The left margin aligns the label with the title when the action wraps below it.
  action: { marginVertical: -theme.spacing.md, marginLeft: -theme.spacing.sm },
}));
