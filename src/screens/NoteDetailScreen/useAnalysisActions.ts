import { findOutput } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import BookImage from 'lucide-react-native/icons/book-image';
import Flag from 'lucide-react-native/icons/flag';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { SheetAction } from '../../components';
import type { NoteAnalysis } from '../../hooks/useNoteAnalysis';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';

/** The AI entries of the overflow menu. A teammate gets only those that show existing results. */
export function useAnalysisActions(
  { note, outputs, isEditable }: NoteAnalysis,
  onRegenerate: () => void,
  onReport: () => void,
): SheetAction[] {
  const navigation = useNavigation();
  const params = { noteId: note.id };
  const canGenerate = isEditable && (note.audio !== null || note.transcriptVersion > 0);
  const { canWrite } = useServerCapabilities();
  const hasTranslation = findOutput(outputs, 'translation') !== undefined;
  const hasComic = findOutput(outputs, 'comic') !== undefined;

  const actions: SheetAction[] = [
    {
      label: 'Ask about this',
      icon: MessageCircleQuestionMark,
      onPress: () => navigation.navigate('Tabs', { screen: 'Assistant', params }, { pop: true }),
    },
  ];
  if (canGenerate || findOutput(outputs, 'skill'))
    actions.push({
      label: isEditable ? 'Run a Skill' : 'Skill results',
      icon: WandSparkles,
      onPress: () => navigation.navigate('NoteSkills', params),
    });
  if ((canGenerate && canWrite) || hasTranslation)
    actions.push({
      label: hasTranslation ? 'View translation' : 'Translate transcript',
      icon: Languages,
      onPress: () => navigation.navigate('Translation', params),
    });
  if (canGenerate || hasComic)
    actions.push({
      label: hasComic ? 'View comic' : 'Generate comic',
      icon: BookImage,
      onPress: () => navigation.navigate('Comic', params),
    });
  if (canGenerate && note.status === 'processed')
    actions.push({ label: 'Regenerate AI notes', icon: RefreshCw, onPress: onRegenerate });
  if (outputs.length > 0) actions.push({ label: 'Report AI notes', icon: Flag, onPress: onReport });
  return actions;
}
