import { useNavigation } from '@react-navigation/native';
import { MindMapTree } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';

export function MindMapTab({ analysis }: AnalysisProps) {
  const navigation = useNavigation();
  return (
    <MindMapTree
      analysis={analysis}
      onOpenFullScreen={() => navigation.navigate('MindMap', { noteId: analysis.note.id })}
    />
  );
}
