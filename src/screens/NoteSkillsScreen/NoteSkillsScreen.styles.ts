import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  // A long name takes the whole line and pushes the buttons to the next.
  skillName: { flexGrow: 1, maxWidth: '100%' },
  lastRun: { flex: 1 },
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
