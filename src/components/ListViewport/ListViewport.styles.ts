import { createStyles } from '../../theme';

export const useStyles = createStyles(() => ({ viewport: { flex: 1 } }));
