import { useObservable } from '../../hooks/useObservable';
import { usePreference } from '../../hooks/usePreference';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';

interface LiveStatus {
  message: string;
  isDelayed?: boolean;
  needsMinutes?: boolean;
}

const OUT_OF_MINUTES: LiveStatus = {
  message: "You're out of minutes. Recording continues; add minutes and the text catches up.",
  needsMinutes: true,
};
const UNREACHABLE: LiveStatus = {
  message: "Can't reach the server. Recording continues, and the text will catch up.",
};

const STATUS_BY_ERROR_CODE: Record<string, LiveStatus> = {
  insufficient_minutes: OUT_OF_MINUTES,
  entitlement_required: OUT_OF_MINUTES,
  insufficient_shared_minutes: {
    message: 'Your team is out of minutes. Recording continues; add minutes and the text catches up.',
    needsMinutes: true,
  },
  minute_cap_exceeded: {
    message: "You've reached your monthly cap of team minutes. Recording continues.",
    needsMinutes: true,
  },
  network_unavailable: UNREACHABLE,
  server_error: UNREACHABLE,
  too_many_jobs: { message: 'Your other recordings are being processed. The text starts when one is done.' },
  allowance_exceeded: { message: "You've reached today's processing limit. Recording continues." },
  unsupported_language: { message: "This language can't be transcribed yet. Recording continues." },
};
const STOPPED: LiveStatus = { message: 'Live text has stopped. The rest is transcribed after you tap Stop.' };

/** Says whether the live transcript of the recording `noteId` keeps up, or why not. */
export function useLiveStatus(noteId: string): LiveStatus {
  const { dependencies, liveTranscriber } = useServices();
  const isOnline = useObservable(dependencies.network, (state) => state.isOnline);
  const isCellular = useObservable(dependencies.network, (state) => state.isCellular);
  const uploadsOnWifiOnly = usePreference('uploadsOnWifiOnly');
  const isRecording = useRecorderState((state) => state.status === 'recording');
  const live = useObservable(liveTranscriber.store, (state) => (state.noteId === noteId ? state : null));

  if (!isOnline)
    return { message: "You're offline. Recording continues, and the text will catch up.", isDelayed: true };
  if (isCellular && uploadsOnWifiOnly)
    return {
      message: 'Waiting for Wi-Fi. To use mobile data, change the upload setting in Me.',
      isDelayed: true,
    };
  if (live?.errorCode) return { ...(STATUS_BY_ERROR_CODE[live.errorCode] ?? STOPPED), isDelayed: true };
  if (live && live.pendingChunkCount > 1) return { message: 'Catching up…' };
  return { message: isRecording ? 'Listening. New text arrives every 10 seconds.' : 'Up to date.' };
}
