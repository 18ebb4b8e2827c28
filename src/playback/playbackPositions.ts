import { clampValue, type Note } from '@cuemark/domain';
import type { LocalTableDefinition } from '../storage';

/** Where playback of each note resumes, by note id. */
export const PLAYBACK_POSITIONS: LocalTableDefinition<{ id: string; positionMs: number }> = {
  name: 'playbackPositions',
};

export function clampPosition(positionMs: number, { durationMs }: Pick<Note, 'durationMs'>): number {
  return clampValue(Math.round(positionMs) || 0, 0, durationMs);
}
