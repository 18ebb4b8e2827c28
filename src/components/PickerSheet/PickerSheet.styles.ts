import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  search: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
}));
