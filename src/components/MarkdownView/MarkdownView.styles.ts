import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  strong: { fontFamily: theme.typography.proseStrong.fontFamily },
  em: { fontFamily: theme.typography.proseItalic.fontFamily },
  del: { textDecorationLine: 'line-through' },
  codespan: {
    fontFamily: theme.typography.mono.fontFamily,
    fontSize: theme.typography.supporting.fontSize,
    backgroundColor: theme.colors.surfaceVariant,
  },
  link: { color: theme.colors.accent, textDecorationLine: 'underline' },
  codeBlock: {
    padding: theme.spacing.md,
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surfaceVariant,
  },
  quote: {
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.divider,
  },
  rule: { height: theme.borderWidth, backgroundColor: theme.colors.divider },
  listItem: { flexDirection: 'row', alignItems: 'flex-start' },
  bullet: { minWidth: theme.spacing.xl, paddingRight: theme.spacing.xs },
  listContent: { flex: 1 },
  taskBox: { marginLeft: -theme.spacing.md },
  taskContent: { paddingTop: 11 },
  tableRow: {
    flexDirection: 'row',
    borderBottomWidth: theme.borderWidth,
    borderBottomColor: theme.colors.divider,
  },
  tableCell: { width: 128, paddingVertical: theme.spacing.sm, paddingRight: theme.spacing.md },
}));
