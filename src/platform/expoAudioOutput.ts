import { SECOND_MS } from '@cuemark/domain';
import type { AudioStatus } from 'expo-audio';
import { audioEventsModule } from '../../modules/audio-events';
import type { AudioOutput, AudioTrack } from '../types';
import { runInBackground } from '../utils/logError';
import { createSessionLease } from './audioSession';
import { acquirePlayer, releasePlayer, showOnLockScreen } from './nativePlayers';

const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

let releaseActiveTrack: (() => void) | undefined;

/** Also serves the browser, where expo-audio wraps an audio element and the Media Session API. */
export const expoAudioOutput: AudioOutput = {
  loadTrack: ({ uri, title }, onEvent) =>
    new Promise((resolve, reject) => {
      releaseActiveTrack?.();
      const player = acquirePlayer(uri);
      const lease = createSessionLease('playback');
      let isLoaded = false;
      /** From `play` until the session is configured. */
      let isStarting = false;

      async function startPlayback() {
        isStarting = true;
        await lease.acquireSession();
        if (isStarting) player.play();
        isStarting = false;
      }

      function pausePlayback() {
        isStarting = false;
        player.pause();
        runInBackground('Releasing the audio session', lease.releaseSession());
      }

      /** Rejects the load with `error` unless it has completed. */
      function releaseTrack(error = new Error('Another track replaced this one')) {
        if (releaseActiveTrack !== releaseTrack) return;
        releaseActiveTrack = undefined;
        clearTimeout(timeout);
        subscriptions.forEach((subscription) => subscription?.remove());
        pausePlayback();
        releasePlayer(player);
        reject(error);
      }

      const track: AudioTrack = {
        play: () =>
          void startPlayback().catch((error: Error) => isStarting && onEvent({ kind: 'failed', error })),
        pause: pausePlayback,
        // The default tolerance on iOS is infinite.
        seekTo: (positionMs) => player.seekTo(positionMs / SECOND_MS, 0, 0),
        setRate: (rate) => player.setPlaybackRate(rate, 'high'),
        release: () => releaseTrack(),
      };

      function handleLoadingStatus(status: AudioStatus) {
        if (status.error) return releaseTrack(new Error(status.error));
        // On a shared player, `status` can still describe the previous source.
        if (!status.isLoaded || !player.isLoaded) return;
        isLoaded = true;
        clearTimeout(timeout);
        showOnLockScreen(player, title);
        resolve(track);
      }

      function handleStatus(status: AudioStatus) {
        if (!isLoaded) return handleLoadingStatus(status);
        if (status.error) return onEvent({ kind: 'failed', error: new Error(status.error) });
        if (status.didJustFinish) {
          // Android would otherwise resume by itself at the next seek.
          pausePlayback();
          return onEvent({ kind: 'ended' });
        }
        // `status.playing` alone is false while a playing track buffers after a seek.
        const isPlaying =
          isStarting ||
          status.playing ||
          status.timeControlStatus === 'waitingToPlayAtSpecifiedRate' ||
          player.playing;
        onEvent({ kind: 'progress', positionMs: status.currentTime * SECOND_MS, isPlaying });
      }

      const timeout = setTimeout(
        () => releaseTrack(new Error(`Loading exceeded ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      const subscriptions = [
        player.addListener('playbackStatusUpdate', handleStatus),
        audioEventsModule?.addListener('onOutputDisconnected', () =>
          onEvent({ kind: 'output_disconnected' }),
        ),
      ];
      releaseActiveTrack = releaseTrack;
    }),
};
