import { findOutput, type MindMapNode, type Note } from '@cuemark/domain';
import Network from 'lucide-react-native/icons/network';
import type { ComponentType } from 'react';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { MinorEmptyState } from '../EmptyState';

export interface MindMapProps {
  note: Note;
  root: MindMapNode;
}

/** Renders `Content` when the note's mind map has branches. */
export function MindMapGuard({
  analysis: { note, outputs },
  Content,
}: AnalysisProps & { Content: ComponentType<MindMapProps> }) {
  const output = findOutput(outputs, 'mindmap');
  if (!output?.content.root.children.length)
    return (
      <MinorEmptyState
        icon={Network}
        message="Too little was said for a mind map. The transcript has all of it."
      />
    );
  // Regeneration invalidates the collapsed paths, so the key resets them.
  return <Content key={output.createdAt} note={note} root={output.content.root} />;
}
