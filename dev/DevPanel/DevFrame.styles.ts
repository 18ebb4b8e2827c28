import { createStyles } from '../../src/theme';

export const PHONE_WIDTH = 430;
export const PANEL_WIDTH = 340;

export const useStyles = createStyles((theme) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: theme.spacing.xxl,
    backgroundColor: theme.colors.surfaceVariant,
  },
  app: { flex: 1, overflow: 'hidden' },
  framedApp: { maxWidth: PHONE_WIDTH, boxShadow: theme.shadows.floating },
  sidePanel: { width: PANEL_WIDTH },
  overlayPanel: { position: 'absolute', inset: 0 },
  handle: { position: 'absolute', right: -theme.spacing.sm, top: '38%' },
}));
