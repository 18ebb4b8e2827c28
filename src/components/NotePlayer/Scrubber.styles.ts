import { createStyles } from '../../theme';

const THUMB_SIZE = 20;
export const EVENT_ICON_SIZE = 12;

export const useStyles = createStyles((theme) => ({
  scrubber: { flex: 1 },
  slider: {
    height: theme.sizes.touchTarget,
    marginHorizontal: THUMB_SIZE / 2,
    paddingTop: theme.spacing.xxl,
    userSelect: 'none',
  },
  // Touches must target the slider itself, as `locationX` is relative to the touched view.
  track: {
    height: 4,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.divider,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: theme.radii.capsule, backgroundColor: theme.colors.accent },
  chapterGap: { position: 'absolute', width: 3, height: '100%', backgroundColor: theme.colors.surface },
  chapterTitle: { flex: 1, paddingHorizontal: theme.spacing.xs },
  event: { position: 'absolute', bottom: 11, marginLeft: -EVENT_ICON_SIZE / 2 },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: theme.radii.capsule,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.accent,
  },
  draggedThumb: { transform: [{ scale: 1.25 }] },
  times: { flexDirection: 'row', alignItems: 'center', marginTop: -10, pointerEvents: 'none' },
}));
