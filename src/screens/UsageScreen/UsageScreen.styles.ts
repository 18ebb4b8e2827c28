import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  summary: { padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
  limitRow: { paddingVertical: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  limitTitle: { flexShrink: 1 },
}));
