import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  playbackBar: {
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.md,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  playbackPosition: { flex: 1 },
  title: {
    ...theme.typography.headline,
    flex: 0,
    flexBasis: 'auto',
    minHeight: theme.sizes.header,
    marginHorizontal: theme.spacing.xl,
    paddingHorizontal: 0,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  body: {
    ...theme.typography.prose,
    paddingTop: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
    paddingHorizontal: theme.spacing.xl,
    verticalAlign: 'top',
  },
  preview: { paddingVertical: theme.spacing.lg, paddingHorizontal: theme.spacing.xl },
}));
