import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  identity: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  texts: { flex: 1 },
}));
