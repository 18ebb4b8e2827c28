import { createStyles } from '../../theme';

const MAX_CONTENT_WIDTH = 320;

export const useStyles = createStyles((theme) => ({
  large: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxxl,
    paddingVertical: theme.spacing.xxxl,
    paddingHorizontal: theme.spacing.xl,
  },
  compact: { gap: theme.spacing.lg, paddingTop: 0 },
  // The last action has to scroll clear of a floating button.
  withLargeText: { paddingTop: theme.spacing.lg, paddingBottom: theme.sizes.listBottomPadding },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 10 },
  minor: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.lg,
    paddingVertical: theme.spacing.xxxl,
    paddingHorizontal: theme.spacing.xl,
  },
  minorTexts: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
