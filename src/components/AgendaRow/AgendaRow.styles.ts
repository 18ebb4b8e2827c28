import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: theme.spacing.xxs },
  wrappedRow: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  content: {
    justifyContent: 'center',
    minHeight: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.md,
    paddingRight: theme.spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  // Without the last icon button, a chip would touch the row's edge.
  readOnlyControls: { paddingRight: theme.spacing.md },
  wrappedControls: { width: '100%', justifyContent: 'flex-end' },
}));
