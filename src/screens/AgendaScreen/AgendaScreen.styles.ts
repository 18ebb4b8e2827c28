import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => {
  const divider = { borderBottomWidth: theme.borderWidth, borderBottomColor: theme.colors.divider };
  return {
    list: { paddingBottom: theme.sizes.listBottomPadding },
    heading: {
      ...divider,
      paddingHorizontal: theme.spacing.md,
      paddingTop: theme.spacing.xl,
      paddingBottom: theme.spacing.sm,
    },
    row: { ...divider, backgroundColor: theme.colors.surface },
  };
});
