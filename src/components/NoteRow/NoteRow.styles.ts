import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  ring: { width: theme.sizes.touchTarget, alignItems: 'center' },
  bars: { flexDirection: 'row', justifyContent: 'space-around' },
  bar: { width: 3, borderRadius: 1.5 },
}));
