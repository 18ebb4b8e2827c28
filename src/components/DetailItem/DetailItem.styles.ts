import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  column: { paddingVertical: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  texts: { flex: 1, paddingVertical: theme.spacing.md },
  trailing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.xs },
  inlineTrailing: { maxWidth: '50%', justifyContent: 'flex-end' },
}));
