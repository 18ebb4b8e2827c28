import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  link: { flex: 1 },
  fullWidth: { width: '100%' },
  timestamp: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md, alignSelf: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: 10,
    paddingHorizontal: theme.spacing.lg,
  },
  texts: { flex: 1 },
}));
