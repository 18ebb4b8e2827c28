import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  article: { gap: theme.spacing.xl, padding: theme.spacing.xl, paddingBottom: theme.spacing.xxxl },
}));
