import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  body: { flex: 1 },
  padded: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  belowFloating: { paddingBottom: theme.sizes.listBottomPadding },
  footer: {
    borderTopWidth: theme.borderWidth,
    borderTopColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  footerPadded: {
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
}));
