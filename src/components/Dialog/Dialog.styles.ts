import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  layout: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 40,
    paddingHorizontal: theme.spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: theme.radii.lg,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  content: { gap: theme.spacing.xl, padding: theme.spacing.xl, paddingBottom: theme.spacing.sm },
  actions: { gap: 10, padding: theme.spacing.xl, paddingTop: theme.spacing.md },
  scrollEdge: { borderTopWidth: theme.borderWidth, borderTopColor: theme.colors.divider },
}));
