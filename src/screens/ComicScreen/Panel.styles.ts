import { createStyles } from '../../theme';

export const OUTLINE_WIDTH = 2;

export const useStyles = createStyles((theme) => {
  const borderColor = theme.colors.textPrimary;
  return {
    panel: { flex: 1, overflow: 'hidden', borderWidth: OUTLINE_WIDTH, borderColor },
    pressed: theme.states.pressed,
    caption: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      paddingVertical: theme.spacing.xs,
      paddingHorizontal: theme.spacing.sm,
      backgroundColor: borderColor,
    },
    speech: {
      flexGrow: 1,
      justifyContent: 'flex-end',
      paddingTop: theme.spacing.sm,
      paddingHorizontal: theme.spacing.sm,
    },
    wideSpeech: { paddingHorizontal: theme.spacing.xl },
    bubble: {
      padding: theme.spacing.sm,
      borderRadius: theme.radii.lg,
      borderWidth: OUTLINE_WIDTH,
      borderColor,
      backgroundColor: theme.colors.surface,
    },
    // The tail overlaps the bubble's border, so that its fill opens the outline.
    tail: { alignItems: 'center', marginTop: -OUTLINE_WIDTH - 1, marginBottom: -theme.spacing.md },
    stage: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
    wideStage: { paddingHorizontal: theme.spacing.md },
    mirroredStage: { flexDirection: 'row-reverse' },
    symbol: { flex: 1, alignSelf: 'center', alignItems: 'center' },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.xs,
      paddingVertical: theme.spacing.xs,
      paddingHorizontal: theme.spacing.sm,
      borderTopWidth: OUTLINE_WIDTH,
      borderColor,
      backgroundColor: theme.colors.surface,
    },
    name: { flex: 1 },
  };
});
