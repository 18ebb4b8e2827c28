import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  tabContent: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  row: { gap: theme.spacing.xs, padding: theme.spacing.lg },
  activeRow: { backgroundColor: theme.colors.activeSegmentBackground },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  inlineIconButton: { margin: -theme.spacing.md },
}));
