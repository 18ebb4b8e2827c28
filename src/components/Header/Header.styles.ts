import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  header: {
    minHeight: theme.sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
    backgroundColor: theme.colors.background,
  },
  titles: {
    flex: 1,
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: theme.spacing.xs,
    paddingRight: theme.spacing.sm,
  },
  titlesAtGutter: { paddingLeft: theme.spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  title: { flexShrink: 1 },
  titleButton: { position: 'absolute', inset: 0, borderRadius: theme.radii.md },
  pressed: { backgroundColor: theme.colors.textPrimary, opacity: 0.08 },
  trailing: { marginRight: theme.spacing.md },
}));
