import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  card: {
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
  active: { borderColor: theme.colors.accent },
  heading: { flex: 1 },
  title: { flexShrink: 1 },
}));
