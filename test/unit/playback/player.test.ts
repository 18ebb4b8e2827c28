import { setImmediate as flushTasks } from 'node:timers/promises';
import { createCommonError } from '@cuemark/domain';
import fc from 'fast-check';
import { trashNote } from '../../../src/notes';
import { createPlayer } from '../../../src/playback';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeNote } from '../../support/noteFixtures';

const AUDIO_FIELDS = {
  durationMs: 60_000,
  audio: { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 9, chunkCount: 1 },
};

const SPEECH_RANGES = [
  [5000, 20_000],
  [6000, 7000],
  [20_900, 25_000],
  [40_000, 50_000],
].map(([startMs, endMs]) => ({ startMs, endMs }));

async function createFixture() {
  const database = await createTestDatabase();
  const note = await storeNote(database, { id: 'a', ...AUDIO_FIELDS });
  await storeNote(database, { id: 'b', ...AUDIO_FIELDS });
  const tracks = [];
  const loadTrack = jest.fn(async ({ uri }, emitEvent) => {
    const track = {
      uri,
      emitEvent,
      isPlaying: false,
      play: () => (track.isPlaying = true),
      pause: () => (track.isPlaying = false),
      seekTo: async (positionMs) => (track.positionMs = positionMs),
      setRate: (rate) => (track.rate = rate),
      release: () => Object.assign(track, { isReleased: true, isPlaying: false }),
    };
    tracks.push(track);
    return track;
  });
  const getAudioUri = jest.fn(async (noteId) => noteId);
  const readTranscript = async (noteId) => (noteId === 'a' ? SPEECH_RANGES : null);
  const startPlayer = () =>
    createPlayer({
      database,
      audioOutput: { loadTrack },
      getAudioUri,
      getPlayableCopyUri: async () => null,
      readTranscript,
    });
  return { database, note, tracks, loadTrack, getAudioUri, startPlayer, player: startPlayer() };
}

test.each([
  [12_345, 12_345, true],
  [-5, 0, true],
  [NaN, 0, true],
  [90_000, 60_000, false],
])('playAt(%d) seeks to %d', async (startMs, positionMs, isPlaying) => {
  const { player, tracks } = await createFixture();
  player.playAt('a', startMs);
  await flushTasks();

  expect(tracks).toMatchObject([{ positionMs, isPlaying }]);
});

test('remembers the position and the rate without a clean shutdown', async () => {
  const { player, note, tracks, startPlayer } = await createFixture();
  player.setRate(1.5);
  player.togglePlayback(note);
  await flushTasks();
  tracks[0].emitEvent({ kind: 'progress', positionMs: 31_000, isPlaying: true });
  await flushTasks();

  startPlayer().togglePlayback(note);
  await flushTasks();
  expect(tracks[1]).toMatchObject({ positionMs: 31_000, rate: 1.5, isPlaying: true });
});

test('follows a lock-screen pause, and restarts after the end', async () => {
  const { player, note, tracks } = await createFixture();
  player.playAt('a', 5000);
  await flushTasks();
  tracks[0].emitEvent({ kind: 'progress', positionMs: 4990, isPlaying: false });
  expect(player.store.getState()).toMatchObject({ status: 'paused', positionMs: 5000 });

  tracks[0].emitEvent({ kind: 'ended' });
  player.togglePlayback(note);
  await flushTasks();
  expect(tracks).toMatchObject([{ positionMs: 0, isPlaying: true }]);
});

test('reports a failed download or an unplayable format, and retries on the next play', async () => {
  const { player, note, loadTrack, getAudioUri } = await createFixture();
  getAudioUri.mockRejectedValueOnce(createCommonError('network_unavailable', 'offline'));
  loadTrack.mockRejectedValueOnce(new Error('no decoder'));
  for (const expectedState of [
    { status: 'failed', error: { code: 'network_unavailable' } },
    { status: 'failed', error: { code: 'audio_unplayable' } },
    { status: 'playing', error: null },
  ]) {
    player.togglePlayback(note);
    await flushTasks();
    expect(player.store.getState()).toMatchObject(expectedState);
  }
});

test('stops when its note is deleted', async () => {
  const { player, database, note, tracks } = await createFixture();
  player.playAt('a', 0);
  await flushTasks();
  await trashNote(database, note, Date.now());

  expect(tracks[0].isReleased).toBe(true);
  expect(player.store.getState().noteId).toBeNull();
});

test('after any interleaving of commands, one track is loaded and it matches the state', async () => {
  const command = fc.tuple(
    fc.constantFrom('playAt', 'seekTo', 'skipBy', 'pause', 'stop'),
    fc.constantFrom('a', 'b'),
    fc.integer({ min: -9000, max: 70_000 }),
    fc.nat(6),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 10 }), async (commands) => {
      const { player, tracks } = await createFixture();
      for (const [name, noteId, offsetMs, microtaskCount] of commands) {
        player[name](noteId, offsetMs);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }
      await flushTasks();

      const { noteId, status, positionMs } = player.store.getState();
      expect(status).not.toBe('loading');
      expect(tracks.filter((track) => !track.isReleased)).toMatchObject(
        noteId ? [{ uri: noteId, positionMs, isPlaying: status === 'playing' }] : [],
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('while blocked, releases its track, keeps the position and reports a request without playing it', async () => {
  const { player, tracks } = await createFixture();
  player.playAt('a', 5000);
  await flushTasks();
  player.setBlocked(true);
  player.playAt('b', 700);
  await flushTasks();
  expect(tracks).toMatchObject([{ isReleased: true }]);
  expect(player.store.getState()).toMatchObject({
    noteId: 'a',
    status: 'paused',
    positionMs: 5000,
    blockedRequest: { noteId: 'b', startMs: 700 },
  });

  player.setBlocked(false);
  player.playAt('a', 5000);
  await flushTasks();
  expect(tracks[1]).toMatchObject({ isPlaying: true, positionMs: 5000 });
});

test.each([
  ['a', true, 200, 4700],
  ['a', true, 9000, 9000],
  ['a', true, 20_400, 20_400],
  ['a', true, 25_100, 25_100],
  ['a', true, 25_400, 39_700],
  ['a', true, 51_000, 60_000],
  ['a', false, 25_400, 25_400],
  ['b', true, 25_400, 25_400],
])(
  'note %s with a stored skipsSilence of %s goes from %d to %d',
  async (noteId, skipsSilence, positionMs, expectedMs) => {
    const { player: previousPlayer, tracks, startPlayer } = await createFixture();
    previousPlayer.setSkipsSilence(skipsSilence);
    await flushTasks();
    const player = startPlayer();
    player.playAt(noteId, 0);
    for (const reportedMs of [0, positionMs]) {
      await flushTasks();
      tracks[0].emitEvent({ kind: 'progress', positionMs: reportedMs, isPlaying: true });
    }

    expect(player.getPosition(noteId)).toBe(expectedMs);
  },
);
