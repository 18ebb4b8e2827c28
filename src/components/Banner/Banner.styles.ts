import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: 14,
    borderRadius: 14,
  },
  inset: { margin: theme.spacing.md },
  // The action wraps below the text when the text would be narrower than its flex basis.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: theme.spacing.xxs },
  titleOnly: { flexBasis: 140 },
  // A long message in large text would otherwise push the action and the content off the screen.
  scrollingTexts: { maxHeight: 140 },
  action: { marginVertical: -6 },
  close: { margin: -theme.spacing.md },
}));
