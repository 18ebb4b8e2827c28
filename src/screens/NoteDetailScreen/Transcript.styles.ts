import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  list: { paddingTop: theme.spacing.sm, paddingBottom: theme.sizes.touchTarget },
  hint: { paddingVertical: theme.spacing.xs, paddingHorizontal: theme.spacing.xl },
  chapter: { paddingTop: theme.spacing.lg, paddingHorizontal: theme.spacing.xl },
  // The padding gives a paragraph of one line a 48 dp target.
  paragraph: {
    paddingVertical: (theme.sizes.touchTarget - theme.typography.prose.lineHeight) / 2,
    paddingHorizontal: theme.spacing.xl,
    userSelect: 'none',
  },
  pressedParagraph: { backgroundColor: theme.colors.surfaceVariant },
  // iOS takes a paragraph's line height from its first span.
  runIn: { lineHeight: theme.typography.prose.lineHeight },
  playingSegment: { backgroundColor: theme.colors.activeSegmentBackground },
  highlightedSegment: { backgroundColor: theme.colors.successContainer },
  replacedText: { textDecorationLine: 'line-through' },
  quotation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -theme.spacing.md },
  tile: { width: '25%', borderRadius: theme.radii.md },
  wideTile: { width: '50%' },
  tileContent: { alignItems: 'center', gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
  editButton: { marginVertical: -theme.spacing.md, marginLeft: 'auto', marginRight: -theme.spacing.lg },
  eventFrame: {
    overflow: 'hidden',
    marginVertical: theme.spacing.sm,
    marginHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
  },
  event: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  followChip: { position: 'absolute', bottom: theme.spacing.xs, alignSelf: 'center' },
}));
