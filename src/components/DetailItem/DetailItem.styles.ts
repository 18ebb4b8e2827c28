import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  texts: { flex: 1, paddingVertical: theme.spacing.md },
  trailing: {
    maxWidth: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.xs,
  },
}));
