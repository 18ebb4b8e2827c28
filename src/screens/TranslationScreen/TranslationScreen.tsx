import type { TranscriptSegment } from '@cuemark/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useMemo } from 'react';
import { View } from 'react-native';
import { findTranslation, type Translation } from '../../analysis';
import { AnalysisScreen, NoteTimestampChip, Stack, Text, VirtualList } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { getSpeakerColorToken } from '../../theme';
import type { ScreenProps } from '../../types';
import { TranslationForm } from './TranslationForm';
import { useStyles } from './TranslationScreen.styles';

interface TranslatedLineProps extends AnalysisProps {
  segment: TranscriptSegment;
  translation: Translation | null;
}

function TranslatedLine({ analysis: { note, speakers }, segment, translation }: TranslatedLineProps) {
  const styles = useStyles();
  const { speaker, startMs, text } = segment;
  const translatedText = translation?.getText(segment);
  return (
    <View style={styles.line}>
      <Stack direction="row" gap="sm">
        <NoteTimestampChip noteId={note.id} startMs={startMs} />
        <Text
          variant="label"
          color={getSpeakerColorToken(speakers.indexOf(speaker))}
          numberOfLines={1}
          style={styles.speaker}
        >
          {speaker}
        </Text>
      </Stack>
      <Text selectable variant="prose">
        {translatedText ?? text}
      </Text>
      {translation && (
        <Text selectable variant="supporting" color="textTertiary">
          {translatedText ? text : 'Not translated. Translate again to include this line.'}
        </Text>
      )}
    </View>
  );
}

function TranslatedTranscript({ analysis }: AnalysisProps) {
  const styles = useStyles();
  const translation = useMemo(() => findTranslation(analysis.outputs), [analysis.outputs]);
  return (
    <VirtualList
      data={analysis.segments}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TranslatedLine analysis={analysis} segment={item} translation={translation} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.form}>
          <TranslationForm analysis={analysis} currentLanguage={translation?.language ?? null} />
        </View>
      }
      contentContainerStyle={styles.list}
    />
  );
}

export function TranslationScreen({ route }: ScreenProps<'Translation'>) {
  return (
    <AnalysisScreen
      noteId={route.params.noteId}
      title="Translation"
      icon={Languages}
      needsNotes={false}
      unprocessedMessage="Process this recording to translate its transcript."
      Content={TranslatedTranscript}
    />
  );
}
