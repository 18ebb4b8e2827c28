import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { logError } from '../utils/logError';

type SessionUse = 'playback' | 'foregroundRecording' | 'backgroundRecording';

const leases = new Set<{ use: SessionUse }>();
const mutex = new Mutex();

/** The only caller of `setAudioModeAsync`, which replaces the whole mode and can stop a running recorder. */
function applyLeases(): Promise<void> {
  return mutex.runExclusive(async () => {
    // Lets other apps' audio resume. On Android this would disable playback, and focus is released natively.
    if (leases.size === 0 && Platform.OS === 'ios')
      await setIsAudioActiveAsync(false).catch((error: unknown) =>
        logError('Releasing the audio session', error),
      );
    const uses = [...leases].map(({ use }) => use);
    const allowsRecording = uses.some((use) => use !== 'playback');
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      shouldRouteThroughEarpiece: false,
      // Lock-screen controls require an exclusive session, but any other app's audio interrupts one.
      interruptionMode: allowsRecording ? 'mixWithOthers' : 'doNotMix',
      allowsRecording,
      allowsBackgroundRecording: uses.includes('backgroundRecording'),
    });
  });
}

/** The audio session is configured for the leases that are held, and inactive without any. */
export function createSessionLease(use: SessionUse) {
  const lease = { use };
  return {
    async acquireSession(): Promise<void> {
      if (leases.has(lease)) return mutex.waitForUnlock();
      leases.add(lease);
      await applyLeases();
    },
    /** Applies also when the lease is not held, because the lock screen starts playback without it. */
    releaseSession(): Promise<void> {
      leases.delete(lease);
      return applyLeases();
    },
  };
}
