import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({ channel: { flexGrow: 1 } }));
