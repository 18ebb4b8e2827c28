import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  // The negative margin lets the 48 dp target occupy one 24 dp text line in the layout.
  target: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: theme.spacing.md,
    marginVertical: -theme.spacing.md,
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.capsule,
    backgroundColor: theme.colors.accentContainer,
  },
  pressed: { backgroundColor: theme.colors.accent },
}));
