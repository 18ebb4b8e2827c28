import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  contactRow: { paddingHorizontal: theme.spacing.lg },
}));
