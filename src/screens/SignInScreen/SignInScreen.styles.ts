import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  introduction: {
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.xl,
    paddingBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.sm,
  },
  message: { alignSelf: 'stretch' },
  links: { flexGrow: 1, justifyContent: 'flex-end' },
  codeInput: {
    minHeight: 56,
    fontFamily: theme.typography.mono.fontFamily,
    fontSize: theme.typography.headline.fontSize,
    letterSpacing: theme.spacing.sm,
    textAlign: 'center',
  },
}));
