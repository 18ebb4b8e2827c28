import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { AUTO_SAVE_MESSAGES, RECORDER_STATUS_LABELS, RECORDER_WARNINGS } from '../../recording';
import { MAX_INLINE_FONT_SCALE, useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { Banner } from '../Banner';
import { useStyles } from '../CompactPlayer/CompactPlayer.styles';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { MaxFontScaleContext, Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';
import { useAsyncAction } from '../useAsyncAction';
import { UnsavedRecordingBanner } from './UnsavedRecordingBanner';

function RecordingCard({ note }: { note: Note }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { recorder, database } = useServices();
  const status = useRecorderState((state) => state.status);
  const warning = useRecorderState((state) => state.warning);
  const position = useRecorderState((state) => formatOffset(state.positionMs));
  const isRecording = status === 'recording';
  const [togglePause] = useAsyncAction(() => (isRecording ? recorder.pause() : recorder.resume()));
  const [stopRecording] = useAsyncAction(async () => {
    await recorder.stop();
    if (database.getTable('notes').get(note.id)) navigation.navigate('NoteDetail', { noteId: note.id });
  });

  return (
    <View role="region" aria-label="Active recording" style={styles.card}>
      <Touchable
        accessibilityHint="Returns to the recording"
        onPress={() => navigation.navigate('Recorder')}
        style={styles.link}
        contentStyle={styles.linkContent}
      >
        {!isLargeText && (
          <Thumbnail
            icon={warning ? TriangleAlert : Mic}
            tone={isRecording ? 'error' : 'neutral'}
            shape="square"
            size={40}
          />
        )}
        <Stack gap="none" style={styles.texts}>
          <MaxFontScaleContext value={MAX_INLINE_FONT_SCALE}>
            <Text
              variant="caption"
              color={isRecording ? 'recordingIndicator' : 'textSecondary'}
              numberOfLines={1}
            >
              {`${RECORDER_STATUS_LABELS[status]} · ${position}`}
            </Text>
            <Text variant="rowTitle" numberOfLines={1}>
              {warning ? RECORDER_WARNINGS[warning].title : getNoteTitle(note)}
            </Text>
          </MaxFontScaleContext>
        </Stack>
      </Touchable>
      <IconButton
        icon={Square}
        label="Stop recording"
        color="recordingIndicator"
        size={32}
        solid
        disabled={status === 'saving'}
        onPress={stopRecording}
      />
      <IconButton
        icon={isRecording ? Pause : Mic}
        label={isRecording ? 'Pause recording' : 'Resume recording'}
        variant="tinted"
        solid={isRecording}
        disabled={status === 'saving'}
        onPress={togglePause}
      />
    </View>
  );
}

function AutoSaveBanner() {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const autoSave = useRecorderState((state) => state.autoSave);
  const note = useRecord('notes', autoSave?.noteId);
  if (!autoSave || note?.deletedAt !== null) return null;
  const openNote = () => {
    recorder.dismissAutoSave();
    navigation.navigate('NoteDetail', { noteId: note.id });
  };
  return (
    <Banner
      {...AUTO_SAVE_MESSAGES[autoSave.reason]}
      tone="success"
      action={{ label: 'Open note', onPress: openNote }}
      onClose={() => recorder.dismissAutoSave()}
    />
  );
}

/** Null while nothing is being recorded. */
export function ActiveRecordingBar() {
  const note = useRecord(
    'notes',
    useRecorderState((state) => state.noteId),
  );
  return note ? <RecordingCard note={note} /> : null;
}

/** The active recording outside its own screen, or the outcome of one that the user did not stop. */
export function RecordingBar() {
  const isActive = useRecorderState((state) => state.noteId !== null);
  return (
    <>
      <UnsavedRecordingBanner />
      {isActive ? <ActiveRecordingBar /> : <AutoSaveBanner />}
    </>
  );
}
