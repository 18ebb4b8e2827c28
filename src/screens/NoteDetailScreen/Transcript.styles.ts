import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  transcript: { flex: 1 },
  list: { paddingTop: theme.spacing.sm, paddingBottom: theme.sizes.touchTarget },
  segment: {
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    paddingLeft: theme.spacing.xl - 3,
    paddingRight: theme.spacing.xl,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.background,
  },
  activeSegment: {
    backgroundColor: theme.colors.activeSegmentBackground,
    borderLeftColor: theme.colors.accent,
  },
  // The negative margins let the 48 dp targets occupy one 24 dp line.
  speaker: { flexShrink: 1, marginVertical: -theme.spacing.md },
  speakerContent: {
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
  },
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
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  eventLabel: { flex: 1 },
  followChip: { position: 'absolute', bottom: theme.spacing.xs, alignSelf: 'center' },
}));
