import type { AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioInput } from '../types';

const ANDROID_10_API_LEVEL = 29;
/** iOS passes the port type unconverted, so its built-in microphone is also recognised by its UID. */
const IOS_BUILT_IN_UID = 'Built-In Microphone';

/** Undefined before Android 10, where `setInput` throws. */
export function createRecorderInputs(recorder: AudioRecorder) {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL) return undefined;

  function listInputs(): AudioInput[] {
    const inputs = recorder.getAvailableInputs().map(({ uid, name, type }) => ({
      id: uid,
      name,
      isBuiltIn: type === 'MicrophoneBuiltIn' || uid === IOS_BUILT_IN_UID,
    }));
    // Android lists each of a phone's microphones.
    return [
      ...inputs.filter(({ isBuiltIn }) => isBuiltIn).slice(0, 1),
      ...inputs.filter(({ isBuiltIn }) => !isBuiltIn),
    ];
  }

  let hasSelectedInput = false;
  return {
    listInputs,
    selectInput(inputId: string) {
      hasSelectedInput = true;
      recorder.setInput(inputId);
    },
    /** Android keeps a Bluetooth headset in call mode until another input is selected. */
    resetInput() {
      const [builtInInput] = hasSelectedInput && Platform.OS === 'android' ? listInputs() : [];
      if (builtInInput) recorder.setInput(builtInInput.id);
    },
  };
}
