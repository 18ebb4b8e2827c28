import { defineErrors, MAX_MARKER_COUNT } from '@cuemark/domain';

export const createRecordingError = defineErrors({
  microphone_unavailable: "The microphone isn't available. End any call or other recording and try again.",
  storage_full: 'Your phone is almost out of space. Free some up to record.',
  recording_not_saved:
    "The recording couldn't be saved yet, but its audio is kept. Free up space and try again.",
  too_many_markers: `A recording can have up to ${MAX_MARKER_COUNT} markers and notepad lines.`,
});
