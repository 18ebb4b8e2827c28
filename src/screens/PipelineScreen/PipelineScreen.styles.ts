import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  total: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
