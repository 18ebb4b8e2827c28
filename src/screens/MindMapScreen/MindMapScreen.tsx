import Network from 'lucide-react-native/icons/network';
import { AnalysisScreen, MindMapTree } from '../../components';
import type { ScreenProps } from '../../types';

export function MindMapScreen({ route }: ScreenProps<'MindMap'>) {
  return (
    <AnalysisScreen
      noteId={route.params.noteId}
      title="Mind map"
      icon={Network}
      unprocessedMessage="Process this recording to see its mind map."
      Content={MindMapTree}
    />
  );
}
