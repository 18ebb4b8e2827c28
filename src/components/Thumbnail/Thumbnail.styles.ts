import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: theme.radii.md },
  circle: { borderRadius: theme.radii.capsule },
}));
