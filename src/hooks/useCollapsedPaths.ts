import type { MindMapNode } from '@cuemark/domain';
import { useState } from 'react';
import { flattenMindMap, listCollapsiblePaths } from '../analysis';

/** A larger mind map opens with its branches collapsed. */
const MAX_EXPANDED_NODE_COUNT = 24;

export function useCollapsedPaths(root: MindMapNode) {
  const collapsiblePaths = listCollapsiblePaths(root);
  const [collapsedPaths, setCollapsedPaths] = useState<ReadonlySet<string>>(
    () => new Set(flattenMindMap(root).length > MAX_EXPANDED_NODE_COUNT ? collapsiblePaths : []),
  );
  const isFullyExpanded = collapsedPaths.size === 0;
  return {
    collapsedPaths,
    isFullyExpanded,
    hasBranches: collapsiblePaths.length > 0,
    toggleAll: () => setCollapsedPaths(new Set(isFullyExpanded ? collapsiblePaths : [])),
    togglePath: (path: string) => {
      const paths = new Set(collapsedPaths);
      if (!paths.delete(path)) paths.add(path);
      setCollapsedPaths(paths);
    },
  };
}
