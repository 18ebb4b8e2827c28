import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  container: {
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
}));
