import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  list: { paddingBottom: theme.sizes.touchTarget },
  form: { padding: theme.spacing.lg },
  line: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md, paddingHorizontal: theme.spacing.xl },
  speaker: { flexShrink: 1 },
}));
