import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  ring: { width: theme.sizes.touchTarget, alignItems: 'center' },
}));
