import { createStyles } from '../../theme';

export const CONNECTOR_WIDTH = 24;
export const PAGE_PADDING = 16;

export const useStyles = createStyles((theme) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  canvas: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  page: { padding: PAGE_PADDING, backgroundColor: theme.colors.background },
  branch: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.spacing.xs },
  node: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    gap: theme.spacing.xxs,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.md,
    borderWidth: theme.borderWidth,
    backgroundColor: theme.colors.surface,
    userSelect: 'none',
  },
  rootNode: { paddingVertical: theme.spacing.md, borderRadius: theme.radii.lg },
  pressed: theme.states.pressed,
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderTopWidth: theme.borderWidth,
    borderTopColor: theme.colors.divider,
  },
}));
