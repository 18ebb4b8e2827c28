import { memo } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { CompactPlayer } from '../CompactPlayer';
import { RecordingBar } from '../RecordingBar';

/** Whether a note is loaded in the player or is being recorded. */
export function useHasActiveMedia(): boolean {
  const isPlayerLoaded = useObservable(useServices().player.store, ({ noteId }) => noteId !== null);
  return useRecorderState(({ noteId }) => noteId !== null) || isPlayerLoaded;
}

export const MediaBars = memo(function MediaBars() {
  return (
    <>
      <CompactPlayer />
      <RecordingBar />
    </>
  );
});
