import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  fill: { flex: 1 },
  table: { flexGrow: 0, marginHorizontal: -theme.spacing.lg },
  tableRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  tableHeader: { backgroundColor: theme.colors.surfaceVariant },
  tableContent: { flexGrow: 1 },
}));
