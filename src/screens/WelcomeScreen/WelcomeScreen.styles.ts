import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: theme.spacing.xxl,
    padding: theme.spacing.xl,
    paddingBottom: theme.spacing.md,
  },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.xxxl,
    paddingHorizontal: theme.spacing.sm,
  },
}));
