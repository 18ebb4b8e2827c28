import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  button: { flex: 1 },
  selectAll: { paddingHorizontal: theme.spacing.lg, backgroundColor: theme.colors.surfaceVariant },
}));
