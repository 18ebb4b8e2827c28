import { findIndexAtOffset } from '@cuemark/domain';
import { PLAYBACK_POSITIONS, type PlayerState } from '../playback';
import { useObservable } from './useObservable';
import { useLocalRow } from './useRecords';
import { useServices } from './useServices';

/** `paused` while another note is loaded. */
export function usePlaybackStatus(noteId: string): PlayerState['status'] {
  return useObservable(useServices().player.store, (state) =>
    state.noteId === noteId ? state.status : 'paused',
  );
}

/** The live or remembered position. It changes several times a second, so use it in small components. */
export function usePlaybackPosition(noteId: string): number {
  const livePositionMs = useObservable(useServices().player.store, (state) =>
    state.noteId === noteId ? state.positionMs : null,
  );
  const savedPosition = useLocalRow(PLAYBACK_POSITIONS, noteId);
  return livePositionMs ?? savedPosition?.positionMs ?? 0;
}

/** Index of the last of the ordered `items` that playback has reached; -1 while the note is not loaded. */
export function usePlayingIndex(noteId: string, items: readonly { startMs: number }[]): number {
  return useObservable(useServices().player.store, (state) =>
    state.noteId === noteId ? findIndexAtOffset(items, state.positionMs) : -1,
  );
}
