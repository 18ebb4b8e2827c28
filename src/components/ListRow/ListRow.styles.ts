import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  selected: { backgroundColor: theme.colors.accentContainer },
  pressed: { backgroundColor: theme.colors.surfaceVariant },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingHorizontal: 18,
  },
  contentBeforeTrailing: { paddingRight: theme.spacing.sm },
  body: { flex: 1 },
  details: { gap: 6, marginTop: 6 },
  trailing: {
    minWidth: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: theme.spacing.lg,
  },
}));
