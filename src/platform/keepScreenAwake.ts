import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';

const KEEP_AWAKE_TAG = 'recording';
const mutex = new Mutex();

/** The flag belongs to the activity's window, and the library sets it only when it holds no tag. */
function setKeepAwake(isEnabled: boolean): void {
  const update = mutex.runExclusive(async () => {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  });
  runInBackground('Setting the screen timeout', update);
}

/** Prevents the screen timeout, also after Android recreates the activity. */
export function keepScreenAwake(): Unsubscribe {
  setKeepAwake(true);
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && setKeepAwake(true),
  );
  return () => {
    subscription.remove();
    setKeepAwake(false);
  };
}
