import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  layout: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: theme.spacing.sm },
  sheet: {
    width: '100%',
    maxWidth: 640,
    minHeight: '34%',
    flexShrink: 1,
    borderTopLeftRadius: theme.radii.xl,
    borderTopRightRadius: theme.radii.xl,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: theme.spacing.sm,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.divider,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
    paddingBottom: theme.spacing.xs,
  },
  title: { flex: 1, marginVertical: theme.spacing.sm },
  fill: { flex: 1 },
  scrollContent: { paddingBottom: theme.spacing.lg },
  padded: { gap: theme.spacing.lg, paddingTop: theme.spacing.xs, paddingHorizontal: theme.spacing.lg },
  footer: {
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderTopWidth: theme.borderWidth,
    borderTopColor: theme.colors.divider,
  },
}));
