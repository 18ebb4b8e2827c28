import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.lg,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  accentBand: { height: 6, backgroundColor: theme.colors.accent },
  details: { gap: theme.spacing.lg, padding: theme.spacing.xl },
  fill: { flex: 1 },
  qrSection: {
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.xl,
    paddingBottom: theme.spacing.lg,
    borderTopWidth: theme.borderWidth,
    borderTopColor: theme.colors.divider,
  },
  viewer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  imageFrame: { width: '100%', maxWidth: 420, overflow: 'hidden', borderRadius: theme.radii.xl },
  // Opaque and rectangular, because messaging apps replace transparent corners with black.
  image: { padding: theme.spacing.md, backgroundColor: theme.colors.surfaceVariant },
}));
