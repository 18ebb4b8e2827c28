import { createStyles } from '../../theme';

export const useStyles = createStyles((theme) => ({
  invitation: { padding: theme.spacing.lg },
  inviteCode: { fontFamily: theme.typography.mono.fontFamily, letterSpacing: theme.spacing.xs },
  fill: { flex: 1 },
  unitRow: { flexDirection: 'row' },
  indentGuide: {
    width: theme.spacing.lg,
    borderRightWidth: theme.borderWidth,
    borderRightColor: theme.colors.divider,
  },
}));
