import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  viewer: { flex: 1, padding: theme.spacing.lg },
  document: { flex: 1 },
  paragraph: { paddingHorizontal: theme.spacing.xs, paddingBottom: theme.spacing.md },
  image: { flex: 1, marginHorizontal: -theme.spacing.lg },
}));
