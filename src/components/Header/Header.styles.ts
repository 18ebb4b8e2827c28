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
  titles: { flex: 1, paddingVertical: theme.spacing.xs, paddingRight: theme.spacing.sm },
  titlesAtGutter: { paddingLeft: theme.spacing.md },
  trailing: { marginRight: theme.spacing.md },
}));
