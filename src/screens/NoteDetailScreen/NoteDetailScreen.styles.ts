import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  tabContent: { gap: theme.spacing.lg, padding: theme.spacing.lg },
  page: { gap: theme.spacing.xxl, padding: theme.spacing.xl },
  row: { gap: theme.spacing.xs, padding: theme.spacing.lg },
  activeRow: { backgroundColor: theme.colors.activeSegmentBackground },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  // The negative margin gives one line of text a 48 dp target.
  editableText: {
    minWidth: theme.sizes.touchTarget,
    paddingVertical: theme.spacing.md,
    marginVertical: -theme.spacing.md,
  },
  tabBar: { flexDirection: 'row' },
  allTabsButton: {
    justifyContent: 'center',
    borderLeftWidth: theme.borderWidth,
    borderBottomWidth: theme.borderWidth,
    borderColor: theme.colors.divider,
  },
  findField: {
    minHeight: theme.sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.xs,
    paddingRight: theme.spacing.lg,
  },
  findControls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.xs,
    backgroundColor: theme.colors.surfaceVariant,
  },
  match: { backgroundColor: theme.colors.accentContainer, textDecorationLine: 'underline' },
  doubtfulWord: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: theme.colors.textTertiary,
  },
  currentMatch: { color: theme.colors.textOnFill, backgroundColor: theme.colors.accent },
  fullWidth: { width: '100%' },
  inlineIconButton: { margin: -theme.spacing.md },
}));
