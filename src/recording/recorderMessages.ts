import type { AutoSaveReason, RecorderStatus, RecorderWarning } from './recorderState';

export const RECORDER_STATUS_LABELS: Record<RecorderStatus, string> = {
  idle: 'Ready',
  starting: 'Starting',
  recording: 'Recording',
  paused: 'Paused',
  interrupted: 'Interrupted',
  saving: 'Saving',
};

export const RECORDER_WARNINGS: Record<RecorderWarning, { title: string; message: string }> = {
  no_input: {
    title: 'No sound from the microphone',
    message: "Check that it isn't muted, or in use by a call or another app.",
  },
  low_storage: {
    title: 'Storage is almost full',
    message: 'The recording will stop and be saved before space runs out.',
  },
  duration_limit: {
    title: 'Close to the 4-hour limit',
    message: 'The recording will stop and be saved at 4 hours.',
  },
  foreground_only: {
    title: 'Keep Cuemark open',
    message:
      'Recording pauses when you lock the screen, take a photo or use another app. Allow notifications to keep it going.',
  },
};

export const AUTO_SAVE_MESSAGES: Record<AutoSaveReason, { title: string; message: string }> = {
  duration_limit: { title: 'Recording saved', message: 'It reached the 4-hour limit.' },
  low_storage: { title: 'Recording saved', message: 'It stopped because your phone is almost out of space.' },
  system_stop: { title: 'Recording saved', message: 'It was stopped from outside the app.' },
  recovered: { title: 'Recording recovered', message: 'Cuemark kept the audio of an unfinished recording.' },
};
