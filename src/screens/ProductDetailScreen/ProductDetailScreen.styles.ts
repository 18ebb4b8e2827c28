import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  photoFrame: {
    borderRadius: theme.radii.lg,
    overflow: 'hidden',
    backgroundColor: theme.colors.surfaceVariant,
  },
  photo: { width: '100%', aspectRatio: 3 / 2 },
}));
