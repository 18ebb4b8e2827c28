import jsQR from 'jsqr';
import { PNG } from 'pngjs';

export function decodeQrCode(pngBytes: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
