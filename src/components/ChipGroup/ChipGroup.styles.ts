import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: theme.spacing.sm },
  singleRow: { paddingHorizontal: theme.spacing.lg },
  wrapped: { flexWrap: 'wrap' },
}));
