import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  frame: { width: 220, height: 170, alignSelf: 'center' },
  icon: { position: 'absolute', left: 100, top: 28 },
}));
