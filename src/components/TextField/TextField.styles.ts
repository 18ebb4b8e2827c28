import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  multiline: {
    minHeight: 112,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.md,
    lineHeight: theme.typography.body.lineHeight,
    verticalAlign: 'top',
  },
}));
