import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    marginVertical: -theme.spacing.xs,
  },
}));
