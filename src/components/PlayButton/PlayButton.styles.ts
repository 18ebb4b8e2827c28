import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', pointerEvents: 'none' },
}));
