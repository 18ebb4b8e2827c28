import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  display: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.sizes.touchTarget,
  },
  text: { flex: 1 },
  clear: { position: 'absolute', top: theme.borderWidth, right: 0 },
}));
