import { DAY_MS, HOUR_MS } from '@cuemark/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { adtsCodec } from '../src/recording/adtsCodec';
import { concatBytes } from '../src/utils/concatBytes';
import { FakeBluetoothPeripheral } from './FakeBluetoothPeripheral';

/**
 * A card with two recordings and a watch with one, all made yesterday from the ADTS file at `sourceUrl`.
 * The watch has the smallest MTU and loses its link in mid-file.
 */
export async function createFakePeripherals(sourceUrl: string): Promise<FakeBluetoothPeripheral[]> {
  const source = new Uint8Array(await (await fetch(sourceUrl)).arrayBuffer());
  const muxer = adtsCodec.createMuxer([source.length], Infinity);
  const frames = muxer.addChunk(source);
  const { trailer, durationMs } = muxer.finish();
  const audio = { content: concatBytes([muxer.header, frames, trailer]), durationMs: Math.round(durationMs) };
  const previousDayStart = startOfDay(Date.now() - DAY_MS).getTime();

  const card = new FakeBluetoothPeripheral('fake-card', 'Slate Card');
  card.mtu = 185;
  card.responseDelayMs = 80;
  card.addRecording({ ...audio, fileName: 'REC0001.M4A', startedAt: previousDayStart + 9.5 * HOUR_MS });
  card.addRecording({ ...audio, fileName: 'REC0002.M4A', startedAt: previousDayStart + 14 * HOUR_MS });

  const watch = new FakeBluetoothPeripheral('fake-watch', 'Orbit Watch');
  watch.responseDelayMs = 150;
  watch.maxBytesPerConnection = Math.max(10_000, audio.content.length * 0.7);
  watch.addRecording({ ...audio, fileName: 'memo-1.m4a', startedAt: previousDayStart + 18.25 * HOUR_MS });
  return [card, watch];
}
