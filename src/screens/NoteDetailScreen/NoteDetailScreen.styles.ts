import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  tabContent: { gap: theme.spacing.lg, padding: theme.spacing.lg },
}));
