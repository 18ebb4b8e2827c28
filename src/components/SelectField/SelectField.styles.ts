import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  display: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
  },
  // TalkBack skips a view whose opacity is 0.
  menuAnchor: {
    width: '100%',
    height: '100%',
    opacity: 0.002,
    color: theme.colors.textPrimary,
    backgroundColor: theme.colors.surface,
  },
  wheelItem: { fontFamily: theme.typography.body.fontFamily, color: theme.colors.textPrimary },
}));
