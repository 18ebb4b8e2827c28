import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  layer: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
}));
