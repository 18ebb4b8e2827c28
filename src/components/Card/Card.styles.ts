import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
  content: { gap: theme.spacing.md, padding: theme.spacing.lg },
}));
