import { SECOND_MS } from '@cuemark/domain';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import type { FileType } from '../documents';
import { openDemuxer } from '../importing/openDemuxer';
import type { FileStore } from '../types';
import type { ClipRange } from './clipRange';

/** The first that supports a codec is the container in which most apps play it. */
const CONTAINERS = [
  { format: new WavOutputFormat(), extension: 'wav', mime: 'audio/wav' },
  { format: new Mp3OutputFormat(), extension: 'mp3', mime: 'audio/mpeg' },
  { format: new OggOutputFormat(), extension: 'ogg', mime: 'audio/ogg' },
  { format: new FlacOutputFormat(), extension: 'flac', mime: 'audio/flac' },
  { format: new Mp4OutputFormat(), extension: 'm4a', mime: 'audio/mp4' },
];

/** Copies the audio packets of `range` without decoding them. Null when the file's format cannot be cut. */
export async function cutClip(
  files: FileStore,
  path: string,
  { startMs, endMs }: ClipRange,
): Promise<(FileType & { content: Uint8Array }) | null> {
  const input = openDemuxer(files, path);
  try {
    const track = (await input.canRead()) ? await input.getPrimaryAudioTrack() : null;
    const codec = await track?.getCodec();
    const decoderConfig = await track?.getDecoderConfig();
    const container = CONTAINERS.find(
      ({ format }) => codec && format.getSupportedAudioCodecs().includes(codec),
    );
    if (!track || !codec || !decoderConfig || !container) return null;
    const sink = new EncodedPacketSink(track);
    const firstPacket = (await sink.getPacket(startMs / SECOND_MS)) ?? (await sink.getFirstPacket());
    if (!firstPacket) return null;

    const { format, ...fileType } = container;
    const output = new Output({ format, target: new BufferTarget() });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    for await (const packet of sink.packets(firstPacket)) {
      if (packet.timestamp >= endMs / SECOND_MS) break;
      await source.add(packet.clone({ timestamp: packet.timestamp - firstPacket.timestamp }), {
        decoderConfig,
      });
    }
    await output.finalize();
    return output.target.buffer && { ...fileType, content: new Uint8Array(output.target.buffer) };
  } finally {
    input.dispose();
  }
}
