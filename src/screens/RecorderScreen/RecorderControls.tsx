import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { Pressable, View } from 'react-native';
import { Icon, IconButton, Spinner, useAsyncAction, useUiAdapters } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { LabeledControl } from './LabeledControl';
import { MarkerControl } from './MarkerControl';
import { useStyles } from './RecorderScreen.styles';

/** Start and Stop share one button, so the second tap of a double tap must not reach Stop. */
const STOP_DELAY_MS = 700;

export function RecorderControls({ onStart }: { onStart: () => void }) {
  const styles = useStyles();
  const { states } = useTheme();
  const uiAdapters = useUiAdapters();
  const { recorder } = useServices();
  const status = useRecorderState((state) => state.status);
  const noteId = useRecorderState((state) => state.noteId);
  const isActive = noteId !== null;
  const isRecording = status === 'recording';
  const isBusy = status === 'starting' || status === 'saving';
  const hasJustStarted = useRecorderState((state) => state.positionMs < STOP_DELAY_MS) && isRecording;
  const [stopRecording] = useAsyncAction(() => recorder.stop());
  const [togglePause] = useAsyncAction(() => (isRecording ? recorder.pause() : recorder.resume()));

  function toggleRecording() {
    uiAdapters.triggerHaptic('impact');
    if (isActive) stopRecording();
    else onStart();
  }

  return (
    <View style={styles.controls}>
      <View style={styles.controlGroup}>
        {noteId !== null && <MarkerControl noteId={noteId} disabled={isBusy} />}
      </View>
      <LabeledControl caption={isActive ? 'Stop' : 'Tap to record'}>
        <Pressable
          role="button"
          aria-label={isActive ? 'Stop' : 'Start recording'}
          disabled={isBusy || hasJustStarted}
          onPress={toggleRecording}
          style={({ pressed }) => [styles.recordButton, pressed && states.pressed]}
        >
          {isBusy ? (
            <Spinner label="Working" size={28} color="textOnFill" />
          ) : (
            <Icon
              icon={isActive ? Square : Mic}
              size={isActive ? 26 : 30}
              color="textOnFill"
              solid={isActive}
            />
          )}
        </Pressable>
      </LabeledControl>
      <View style={styles.controlGroup}>
        {isActive && (
          <LabeledControl caption={isRecording ? 'Pause' : 'Resume'}>
            <IconButton
              icon={isRecording ? Pause : Mic}
              label={isRecording ? 'Pause' : 'Resume'}
              variant={isRecording ? 'tinted' : 'filled'}
              size={56}
              solid={isRecording}
              disabled={isBusy}
              onPress={togglePause}
            />
          </LabeledControl>
        )}
      </View>
    </View>
  );
}
