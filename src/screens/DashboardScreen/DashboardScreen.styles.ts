import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  footnote: { padding: theme.spacing.lg },
  fill: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { width: '100%' },
  workload: {
    paddingBottom: theme.spacing.sm,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  figures: { paddingHorizontal: theme.spacing.sm },
  figure: { minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.sm },
}));
