import { useEffect } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import type { SystemPermission } from '../../types';
import { runInBackground } from '../../utils/logError';

/** Read again whenever the user returns to the app, as they do from Settings. */
export function useMicrophonePermission(): SystemPermission {
  const { recorder, dependencies } = useServices();
  const isForeground = useObservable(dependencies.lifecycle, (state) => state.isForeground);
  useEffect(() => {
    if (isForeground) runInBackground('Reading the microphone permission', recorder.refreshPermission());
  }, [recorder, isForeground]);
  return useRecorderState((state) => state.permission);
}
