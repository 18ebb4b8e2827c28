import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  content: { gap: theme.spacing.lg, padding: theme.spacing.md, paddingBottom: theme.spacing.xxl },
  toolbar: { paddingHorizontal: theme.spacing.xs, marginVertical: -theme.spacing.sm },
  pageFrame: {
    overflow: 'hidden',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
  },
  page: { gap: theme.spacing.sm, padding: theme.spacing.md, backgroundColor: theme.colors.surface },
  masthead: { gap: theme.spacing.xxs, paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.xs },
  portrait: {
    overflow: 'hidden',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  selectedPortrait: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentContainer },
  portraitContent: { width: 80, alignItems: 'center', paddingTop: theme.spacing.xs },
  portraitName: {
    alignSelf: 'stretch',
    padding: theme.spacing.xs,
    backgroundColor: theme.colors.surfaceVariant,
  },
}));
