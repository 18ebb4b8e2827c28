import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    fontFamily: theme.typography.body.fontFamily,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
