import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.md,
    borderRadius: 12,
    backgroundColor: theme.colors.surfaceVariant,
  },
}));
