import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: theme.spacing.lg,
    marginVertical: theme.spacing.sm,
    paddingRight: 6,
    borderRadius: theme.radii.lg,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.player,
  },
  link: { flex: 1, overflow: 'hidden', borderRadius: theme.radii.lg },
  linkContent: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: 10 },
  texts: { flex: 1 },
}));
