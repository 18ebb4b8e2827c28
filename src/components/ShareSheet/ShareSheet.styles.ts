import { createStyles } from '../../theme';

export const useStyles = createStyles(({ borderWidth, colors, radii, spacing }) => ({
  sheetContent: { padding: spacing.lg, gap: spacing.md },
  page: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  titleBand: {
    padding: spacing.lg,
    borderTopWidth: spacing.xs,
    borderTopColor: colors.accent,
    backgroundColor: colors.background,
  },
  pageContent: { padding: spacing.lg },
  senderCard: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
  listText: { flex: 1 },
  formatButton: { flexGrow: 1 },
  timeField: { flexGrow: 1, flexBasis: 120 },
}));
