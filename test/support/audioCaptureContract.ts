import type { CaptureFormat } from '@cuemark/domain';
import { CODECS } from '../../src/recording/recordingDraft';
import type { AudioCapture } from '../../src/types';

/** What `observeAudioCapture` must return for every implementation and format. */
export const EXPECTED_CAPTURE_BEHAVIOR = {
  permission: 'granted',
  durationBeforeStartMs: 0,
  stateWhileFileGrows: 'recording',
  stateAfterMaxDuration: 'finished',
  finishCount: 1,
  durationSeconds: 2,
  usesNewPathPerSegment: true,
  sizeAfterRemoval: null,
};

/** Free of test-runner globals, so that it also runs in a browser. `advanceTime` lets about 100 ms pass. */
export async function observeAudioCapture(
  capture: AudioCapture,
  format: CaptureFormat,
  advanceTime: () => Promise<unknown>,
) {
  const permission = await capture.requestPermission();
  let finishCount = 0;
  const segment = await capture.prepareSegment(format, () => finishCount++);

  async function measureDurationMs(path = segment.path) {
    if (!(await capture.files.getSize(path))) return 0;
    const content = await capture.files.readBytes(path);
    const payloadOffset = CODECS[format].findPayloadOffset(content) ?? content.length;
    return CODECS[format].measureFrames(content.subarray(payloadOffset), Infinity).durationMs;
  }

  await advanceTime();
  const durationBeforeStartMs = await measureDurationMs();
  segment.start(2000);
  while (segment.getState() === 'recording') await advanceTime();
  const stateAfterMaxDuration = segment.getState();
  await segment.stop();

  const nextSegment = await capture.prepareSegment(format, () => finishCount++);
  // Its maximum duration outlasts any stall between the file's growth and the reading of the state.
  nextSegment.start(600_000);
  while ((await measureDurationMs(nextSegment.path)) === 0) await advanceTime();
  const stateWhileFileGrows = nextSegment.getState();
  await nextSegment.stop();
  const durationSeconds = Math.round((await measureDurationMs()) / 1000);
  await capture.files.removePath(segment.path);
  return {
    permission,
    durationBeforeStartMs,
    stateWhileFileGrows,
    stateAfterMaxDuration,
    finishCount,
    durationSeconds,
    usesNewPathPerSegment: nextSegment.path !== segment.path,
    sizeAfterRemoval: await capture.files.getSize(segment.path),
  };
}
