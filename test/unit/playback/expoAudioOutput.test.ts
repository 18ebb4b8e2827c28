import '../../support/audioModuleDoubles';
import { createExpoAudioCapture } from '../../../src/platform/expoAudioCapture';
import { expoAudioOutput } from '../../../src/platform/expoAudioOutput';
import { createPlayer, type Player } from '../../../src/playback';
import { createTestDatabase } from '../../support/createTestDatabase';
import { disconnectHeadphones, listPlayingUris, lockScreen } from '../../support/expoPlayerDouble';
import { installPhone, phone } from '../../support/expoRecorderDouble';
import { storeNote } from '../../support/noteFixtures';

let player: Player;

const deliverEvents = () => jest.advanceTimersByTimeAsync(200);
const getStatus = () => player.store.getState().status;

/** The real player and adapter. Each note's id is also its title and its URI. */
async function launchPlayer(os: 'ios' | 'android') {
  installPhone(os, {});
  const database = await createTestDatabase();
  const audio = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 9, chunkCount: 1 };
  for (const id of ['first', 'second', 'corrupt'])
    await storeNote(database, { id, title: id, durationMs: 60_000, audio });
  player = createPlayer({
    database,
    audioOutput: expoAudioOutput,
    getAudioUri: async (noteId) => noteId,
    getPlayableCopyUri: async () => null,
  });
}

async function playNote(noteId: string, startMs = 0) {
  player.playAt(noteId, startMs);
  await deliverEvents();
}

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  player.dispose();
  await deliverEvents();
});

describe('iOS audio session', () => {
  beforeEach(() => launchPlayer('ios'));

  test.each([
    ['Pause', () => player.pause()],
    ['Stop', () => player.stop()],
    ['the end of the note', () => lockScreen.player.finishPlayback()],
  ])('is released at %s', async (_name, endPlayback) => {
    await playNote('first');
    expect(phone).toMatchObject({ isSessionActive: true, audioMode: { interruptionMode: 'doNotMix' } });
    endPlayback();
    await deliverEvents();
    expect(phone.isSessionActive).toBe(false);
  });

  test('stays active for a recording when playback ends', async () => {
    await playNote('first');
    const segment = await createExpoAudioCapture(phone.files).prepareSegment('adts', jest.fn());
    segment.start(1000);
    player.stop();
    await deliverEvents();
    expect(segment.getState()).toBe('recording');
    await segment.stop();
  });

  test('fails playback when a call holds it', async () => {
    phone.startCall();
    await playNote('first');
    expect(player.store.getState()).toMatchObject({ status: 'failed', error: { code: 'playback_failed' } });
  });
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => launchPlayer(os));

  test('one lock-screen press pauses each note, and a stopped note leaves no title', async () => {
    for (const noteId of ['first', 'second', 'first']) {
      await playNote(noteId, 1500);
      expect(player.store.getState()).toMatchObject({ status: 'playing', positionMs: 1500 });
      expect(lockScreen.title).toBe(noteId);
      lockScreen.pressToggle();
      await deliverEvents();
      expect(getStatus()).toBe('paused');
    }
    player.stop();
    lockScreen.pressToggle();
    expect(lockScreen.title).toBeFalsy();
    expect(listPlayingUris()).toEqual([]);
  });

  test('plays when Play immediately follows Pause', async () => {
    await playNote('first');
    player.pause();
    await playNote('first');
    expect([getStatus(), ...listPlayingUris()]).toEqual(['playing', 'first']);
  });

  test('plays only the second of two notes that load at once', async () => {
    player.playAt('first', 0);
    await jest.advanceTimersByTimeAsync(5);
    await playNote('second');
    expect(listPlayingUris()).toEqual(['second']);
  });

  test('reports an undecodable file between two playable ones', async () => {
    await playNote('first');
    await playNote('corrupt');
    expect(player.store.getState().error).toMatchObject({ code: 'audio_unplayable' });
    await playNote('second');
    expect(listPlayingUris()).toEqual(['second']);
  });

  test('pauses when headphones are disconnected', async () => {
    await playNote('first');
    disconnectHeadphones();
    expect(listPlayingUris()).toEqual([]);
    await deliverEvents();
    expect(getStatus()).toBe('paused');
  });
});

test('Android does not resume on the speaker when headphones are disconnected during a call', async () => {
  await launchPlayer('android');
  await playNote('first');
  phone.startCall();
  await deliverEvents();
  disconnectHeadphones();
  phone.endCall();
  expect(listPlayingUris()).toEqual([]);
});
