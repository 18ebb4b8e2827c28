import type { Scenario } from '@cuemark/domain';
import type { SystemPermission } from '../types';
import { type InputSelection, NO_INPUT_SELECTION } from './InputSelector';

export interface RecordingRequest {
  scenario: Scenario;
  clientId: string | null;
  title?: string;
  productIds?: string[];
}

export type RecorderStatus = 'idle' | 'starting' | 'recording' | 'paused' | 'interrupted' | 'saving';

export type RecorderWarning = 'no_input' | 'low_storage' | 'duration_limit' | 'foreground_only';

/** Why a recording was saved without the user tapping Stop in the app. */
export type AutoSaveReason = 'duration_limit' | 'low_storage' | 'system_stop' | 'recovered';

export interface RecorderState extends InputSelection {
  status: RecorderStatus;
  permission: SystemPermission;
  noteId: string | null;
  /** Follows the captured audio, not the clock. */
  positionMs: number;
  /** Includes the chunk that is being written. */
  chunkCount: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: readonly number[];
  warning: RecorderWarning | null;
  autoSave: { noteId: string; reason: AutoSaveReason } | null;
  /** A recording's chunks are on disk, but assembling them failed. */
  hasUnsavedRecording: boolean;
}

export const IDLE_STATE = {
  ...NO_INPUT_SELECTION,
  status: 'idle',
  noteId: null,
  positionMs: 0,
  chunkCount: 0,
  levels: [],
  warning: null,
} satisfies Partial<RecorderState>;

/** An interrupted recording counts, because it continues without a tap. */
export function isMicrophoneLive({ status }: RecorderState): boolean {
  return status === 'recording' || status === 'interrupted';
}
