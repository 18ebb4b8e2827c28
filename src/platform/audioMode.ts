import { setAudioModeAsync } from 'expo-audio';

const recordingLeases = new Set<{ runsInBackground: boolean }>();

/**
 * The only caller of `setAudioModeAsync`, which replaces the whole mode: a call that omits
 * `allowsRecording` would stop a running recorder. Safe to call at any time.
 */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    // Lock-screen controls require exclusive audio focus.
    interruptionMode: 'doNotMix',
    allowsRecording: recordingLeases.size > 0,
    allowsBackgroundRecording: [...recordingLeases].some((lease) => lease.runsInBackground),
  });
}

/** Allows recording until the returned function is called. */
export async function acquireRecordingMode(runsInBackground: boolean): Promise<() => Promise<void>> {
  const lease = { runsInBackground };
  recordingLeases.add(lease);
  try {
    await applyAudioMode();
  } catch (error) {
    recordingLeases.delete(lease);
    throw error;
  }
  return () => {
    recordingLeases.delete(lease);
    return applyAudioMode();
  };
}
