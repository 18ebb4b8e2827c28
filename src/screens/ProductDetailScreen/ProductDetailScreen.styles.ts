import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  photoFrame: {
    borderRadius: theme.radii.lg,
    overflow: 'hidden',
    backgroundColor: theme.colors.surfaceVariant,
  },
  card: { backgroundColor: theme.colors.background },
  cardTexts: { padding: theme.spacing.lg },
  photo: { width: '100%', aspectRatio: 3 / 2 },
}));
