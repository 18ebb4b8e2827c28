import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  list: { flexDirection: 'row', paddingHorizontal: theme.spacing.xs },
  tab: {
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
  },
  indicator: {
    position: 'absolute',
    left: theme.spacing.md,
    right: theme.spacing.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: theme.radii.sm,
    borderTopRightRadius: theme.radii.sm,
    backgroundColor: theme.colors.accent,
  },
}));
