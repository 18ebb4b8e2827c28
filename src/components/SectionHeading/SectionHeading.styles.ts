import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.xs,
    paddingLeft: theme.spacing.xs,
  },
  title: { flex: 1 },
  action: { marginVertical: -theme.spacing.md },
}));
