import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: theme.spacing.xxs },
  fill: { flex: 1 },
  content: { gap: theme.spacing.sm, minHeight: theme.sizes.touchTarget, paddingVertical: theme.spacing.md },
  doneText: { textDecorationLine: 'line-through' },
  chip: { padding: theme.spacing.md },
  wrappedRow: { flexWrap: 'wrap', paddingRight: theme.spacing.md },
  wrappedChip: { width: '100%', paddingLeft: theme.sizes.touchTarget, paddingBottom: theme.spacing.md },
}));
