import type { MindMapNode } from '@cuemark/domain';

export interface MindMapRow {
  /** Child indexes from the root, joined by dots. */
  path: string;
  node: MindMapNode;
  /** Index of the root's child that contains the node; null for the root. */
  branchIndex: number | null;
  /** One entry per level below the root: whether the ancestor at that level, or the node itself, has a next sibling. */
  hasNextSiblingByLevel: boolean[];
  isExpanded: boolean;
}

/** The visible nodes in depth-first order. */
export function flattenMindMap(
  root: MindMapNode,
  collapsedPaths: ReadonlySet<string> = new Set(),
): MindMapRow[] {
  function flattenNode(row: Omit<MindMapRow, 'isExpanded'>): MindMapRow[] {
    const children = collapsedPaths.has(row.path) ? [] : row.node.children;
    return [
      { ...row, isExpanded: children.length > 0 },
      ...children.flatMap((node, index) =>
        flattenNode({
          path: `${row.path}.${index}`,
          node,
          branchIndex: row.branchIndex ?? index,
          hasNextSiblingByLevel: [...row.hasNextSiblingByLevel, index < children.length - 1],
        }),
      ),
    ];
  }
  return flattenNode({ path: '0', node: root, branchIndex: null, hasNextSiblingByLevel: [] });
}

/** The paths of the nodes below the root that have children. */
export function listCollapsiblePaths(root: MindMapNode): string[] {
  return flattenMindMap(root).flatMap(({ path, node }) =>
    node !== root && node.children.length > 0 ? path : [],
  );
}
