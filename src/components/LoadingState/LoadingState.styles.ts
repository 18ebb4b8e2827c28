import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.lg,
    padding: theme.spacing.xxxl,
  },
}));
