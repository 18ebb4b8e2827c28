import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  viewer: { flex: 1, padding: theme.spacing.lg },
  image: { flex: 1, marginHorizontal: -theme.spacing.lg },
}));
