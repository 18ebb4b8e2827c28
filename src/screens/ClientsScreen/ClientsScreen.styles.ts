import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  agendaSummary: {
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
}));
