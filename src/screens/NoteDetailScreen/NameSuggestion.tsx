import UserCheck from 'lucide-react-native/icons/user-check';
import { findSuggestedName, renameSpeaker } from '../../analysis';
import { Banner, useAsyncAction } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { formatOffset } from '../../utils/format';

/** Offers the name that was said for `speaker`. */
export function NameSuggestion({ analysis, speaker }: AnalysisProps & { speaker: string }) {
  const { database } = useServices();
  const { isEditable } = analysis;
  const [acceptName] = useAsyncAction((suggestedName: string) =>
    renameSpeaker(database, analysis, speaker, suggestedName),
  );
  const name = findSuggestedName(analysis, speaker);
  if (!name || !isEditable) return null;
  return (
    <Banner
      inset={false}
      icon={UserCheck}
      title={`Is this ${name.text}?`}
      message={`The name is said at ${formatOffset(name.startMs)}.`}
      action={{ label: 'Use name', onPress: () => acceptName(name.text) }}
    />
  );
}
