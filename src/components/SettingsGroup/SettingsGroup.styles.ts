import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  group: {
    overflow: 'hidden',
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  // Overlaps the bottom border of a preceding ListRow.
  divider: {
    height: theme.borderWidth,
    marginTop: -theme.borderWidth,
    backgroundColor: theme.colors.divider,
  },
  footnote: { paddingHorizontal: theme.spacing.xs },
}));
