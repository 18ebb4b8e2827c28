import { SECOND_MS } from '@cuemark/domain';
import { createAudioPlayer } from 'expo-audio';
import type { AudioOutput, AudioTrack } from '../types';
import { applyAudioMode } from './audioMode';

const STATUS_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

/** Also serves the browser, where expo-audio wraps an audio element and the Media Session API. */
export const expoAudioOutput: AudioOutput = {
  async loadTrack({ uri, title }, onEvent) {
    await applyAudioMode();
    // Without keepAudioSessionActive, pausing deactivates the iOS session that a recording is using.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );

    return new Promise((resolve, reject) => {
      let isLoaded = false;
      const track: AudioTrack = {
        play: () => player.play(),
        pause: () => player.pause(),
        // The default tolerance on iOS is infinite.
        seekTo: (positionMs) => player.seekTo(positionMs / SECOND_MS, 0, 0),
        setRate: (rate) => player.setPlaybackRate(rate, 'high'),
        release() {
          subscription.remove();
          player.clearLockScreenControls();
          // `remove` only unregisters the player; `release` frees its decoder.
          player.remove();
          player.release();
        },
      };

      function failLoad(error: Error) {
        clearTimeout(timeout);
        track.release();
        reject(error);
      }

      const timeout = setTimeout(
        () => failLoad(new Error(`Loading exceeded ${LOAD_TIMEOUT_MS} ms`)),
        LOAD_TIMEOUT_MS,
      );
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          const error = new Error(status.error);
          if (isLoaded) onEvent({ kind: 'failed', error });
          else failLoad(error);
        } else if (!isLoaded) {
          if (!status.isLoaded) return;
          isLoaded = true;
          clearTimeout(timeout);
          player.setActiveForLockScreen(
            true,
            { title, artist: 'Cuemark' },
            { showSeekBackward: true, showSeekForward: true },
          );
          resolve(track);
        } else if (status.didJustFinish) {
          // Android would otherwise resume by itself at the next seek.
          player.pause();
          onEvent({ kind: 'ended' });
        } else {
          // `status.playing` alone is false while a playing track buffers after a seek.
          const isPlaying =
            status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate' || player.playing;
          onEvent({ kind: 'progress', positionMs: status.currentTime * SECOND_MS, isPlaying });
        }
      });
    });
  },
};
