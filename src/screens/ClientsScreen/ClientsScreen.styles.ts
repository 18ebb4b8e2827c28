import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  today: {
    padding: theme.spacing.lg,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
}));
