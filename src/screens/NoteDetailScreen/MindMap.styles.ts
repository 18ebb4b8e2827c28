import { createStyles } from '../../theme';

const INDENT_WIDTH = 18;
const LINE_WIDTH = 1.5;
const LEAF_SIZE = 7;

export const useStyles = createStyles((theme) => {
  const lineOffset = (INDENT_WIDTH - LINE_WIDTH) / 2;
  return {
    tree: {
      paddingHorizontal: theme.spacing.lg,
      paddingTop: theme.spacing.sm,
      paddingBottom: theme.spacing.xxl,
    },
    row: { flexDirection: 'row', minHeight: theme.sizes.touchTarget },
    indent: { width: INDENT_WIDTH },
    line: { position: 'absolute', top: 0, bottom: 0, left: lineOffset, borderLeftWidth: LINE_WIDTH },
    childLine: { top: theme.sizes.touchTarget / 2 },
    connector: {
      position: 'absolute',
      left: lineOffset,
      right: -INDENT_WIDTH / 2,
      height: (theme.sizes.touchTarget + LINE_WIDTH) / 2,
      borderLeftWidth: LINE_WIDTH,
      borderBottomWidth: LINE_WIDTH,
      borderBottomLeftRadius: theme.radii.md,
    },
    fill: { flex: 1 },
    node: { flexGrow: 1, flexDirection: 'row', gap: theme.spacing.sm },
    marker: {
      width: INDENT_WIDTH,
      height: theme.sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    branch: {
      width: INDENT_WIDTH,
      height: INDENT_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: theme.radii.capsule,
    },
    leaf: { width: LEAF_SIZE, height: LEAF_SIZE, borderRadius: theme.radii.capsule },
    text: { flex: 1, paddingVertical: theme.spacing.md },
    stackedChip: { paddingLeft: INDENT_WIDTH + theme.spacing.sm, paddingBottom: theme.spacing.md },
    chip: { paddingTop: theme.spacing.md, paddingLeft: theme.spacing.sm },
  };
});
