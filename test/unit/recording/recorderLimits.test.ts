import { HOUR_MS, MAX_RECORDING_DURATION_MS, MINUTE_MS } from '@cuemark/domain';
import { REQUEST } from './recorderHarness';
import { cleanUpRecordings, startRecording } from './recordingFixture';

const MEGABYTE = 1024 * 1024;

afterEach(cleanUpRecordings);

it('warns before 4 hours, then saves no more than 4 hours', async () => {
  // One-byte frames at 8 kHz keep five hours near 1 MB.
  const frame = Buffer.from([0xff, 0xf1, 0x6c, 0x40, 0x01, 0x1f, 0xfc, 0x00]);
  const { app, phone } = await startRecording('android', {
    sources: { aac: Buffer.alloc(((5 * HOUR_MS) / 128) * frame.length, frame) },
  });
  phone.capture(MAX_RECORDING_DURATION_MS - 4 * MINUTE_MS);
  await app.advanceTime(1000);
  expect(app.getState().warning).toBe('duration_limit');

  await app.recorder.pause();
  await app.recorder.resume();
  phone.capture(HOUR_MS);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getState().autoSave?.reason).toBe('duration_limit');
  expect(app.getNotes()).toMatchObject([{ status: 'local', durationMs: MAX_RECORDING_DURATION_MS }]);
});

it('warns of a nearly full disk, then saves and refuses to start', async () => {
  const { app, phone, expectOneCompleteNote } = await startRecording('ios');
  phone.files.availableBytes = 100 * MEGABYTE;
  await app.advanceTime(2000);
  expect(app.getState()).toMatchObject({ status: 'recording', warning: 'low_storage' });
  phone.files.availableBytes = 40 * MEGABYTE;
  await app.advanceTime(1000);
  expect(app.getState().autoSave?.reason).toBe('low_storage');
  await expect(app.recorder.start(REQUEST)).rejects.toMatchObject({ code: 'storage_full' });
  await expectOneCompleteNote();
});

it('stops while there is still room to assemble the earlier segments', async () => {
  const { app, phone, expectOneCompleteNote } = await startRecording('ios', { format: 'wav' });
  phone.capture(40_000);
  await app.recorder.pause();
  await app.recorder.resume();
  phone.files.availableBytes = 51 * MEGABYTE;
  await app.advanceTime(1000);
  expect(app.getState().autoSave?.reason).toBe('low_storage');
  await expectOneCompleteNote('wav');
});

it('loses nothing when a chunk write is partial', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { app, phone, expectOneCompleteNote } = await startRecording('ios');
  await app.advanceTime(2000);
  phone.capture(1000);
  jest.spyOn(phone.files, 'appendFile').mockImplementationOnce(async (path, content) => {
    await phone.files.appendFile(path, content.slice(0, 1001));
    throw new Error('ENOSPC');
  });
  await jest.advanceTimersByTimeAsync(1000);
  await app.advanceTime(2000);
  await app.recorder.stop();
  await expectOneCompleteNote();
});

it('keeps the chunks of a failed save for a retry', async () => {
  const { app, phone, expectOneCompleteNote } = await startRecording('ios');
  await app.advanceTime(3000);
  jest.spyOn(phone.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(app.recorder.stop()).rejects.toMatchObject({ code: 'recording_not_saved' });
  expect(app.getState()).toMatchObject({ status: 'idle', hasUnsavedRecording: true });
  await app.recorder.recoverRecordings();
  expect(app.getState().hasUnsavedRecording).toBe(false);
  await expectOneCompleteNote();
});
