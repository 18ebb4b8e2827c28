import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  scopeBar: { borderBottomWidth: theme.borderWidth, borderBottomColor: theme.colors.divider },
  focusBar: { paddingLeft: theme.spacing.lg, paddingRight: theme.spacing.xs },
  fill: { flex: 1 },
  message: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.md },
  messages: { paddingBottom: theme.spacing.lg },
  question: {
    maxWidth: '88%',
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    borderBottomRightRadius: theme.radii.sm,
    backgroundColor: theme.colors.accentContainer,
  },
  line: { paddingVertical: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  citations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    marginBottom: -theme.spacing.sm,
  },
  answerLines: { margin: -theme.spacing.lg, paddingVertical: theme.spacing.sm },
  recordRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
  },
  introduction: { justifyContent: 'center', gap: theme.spacing.xxl, padding: theme.spacing.lg },
  suggestionRow: { flexGrow: 0, flexShrink: 0 },
  suggestionRowContent: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  composer: {
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.xl,
    borderWidth: theme.borderWidth,
    borderColor: theme.colors.outline,
  },
  focusedField: { borderColor: theme.colors.accent },
}));
