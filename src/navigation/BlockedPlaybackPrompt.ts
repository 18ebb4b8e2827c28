import { useEffect } from 'react';
import { useAsyncAction, useConfirm } from '../components';
import { useServices } from '../hooks/useServices';

/** Offers to pause the recording when any screen asks to play a note during it. */
export function BlockedPlaybackPrompt(): null {
  const { player, recorder } = useServices();
  const confirm = useConfirm();
  const [offerPlayback] = useAsyncAction(async (noteId: string, startMs: number) => {
    const isConfirmed = await confirm({
      title: "You're recording",
      message: 'The microphone would pick up this note. Pause the recording to play it?',
      confirmLabel: 'Pause and play',
      cancelLabel: 'Keep recording',
    });
    if (!isConfirmed) return;
    await recorder.pause();
    player.playAt(noteId, startMs);
  });
  useEffect(
    () =>
      player.store.subscribe(({ blockedRequest }, previousState) => {
        if (blockedRequest && blockedRequest !== previousState.blockedRequest)
          offerPlayback(blockedRequest.noteId, blockedRequest.startMs);
      }),
    [player, offerPlayback],
  );
  return null;
}
