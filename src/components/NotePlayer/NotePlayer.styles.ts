import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  player: { paddingHorizontal: theme.spacing.lg, paddingBottom: 10 },
  notice: { gap: theme.spacing.xs, paddingTop: 10 },
  options: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm, marginTop: theme.spacing.xs },
  scrubberRow: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  sizeButton: { marginLeft: 'auto', marginRight: -theme.spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', marginTop: theme.spacing.xs },
  // The negative margins fit the longest rate on one line at 320 dp, with the play button still centred.
  leadingSide: { flex: 1, alignItems: 'flex-start', marginRight: -theme.spacing.md },
  side: { flex: 1, alignItems: 'flex-end', marginLeft: -theme.spacing.md, pointerEvents: 'box-none' },
  skip: { alignItems: 'center', justifyContent: 'center' },
  skipOverlay: { position: 'absolute', pointerEvents: 'none' },
  skipLabel: { fontSize: 10 },
}));
