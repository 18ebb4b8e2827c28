import { strFromU8, strToU8 } from 'fflate';
import createQrCode from 'qrcode-generator';

interface QrCode {
  /** Modules per side, without the quiet zone. */
  moduleCount: number;
  /** SVG path data of the dark modules, one unit per module. */
  pathData: string;
}

export function encodeQrCode(text: string): QrCode {
  const qrCode = createQrCode(0, 'L');
  // The library keeps only the low byte of each character, so it receives the UTF-8 bytes as Latin-1.
  qrCode.addData(strFromU8(strToU8(text), true), 'Byte');
  qrCode.make();

  const moduleCount = qrCode.getModuleCount();
  let pathData = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (qrCode.isDark(row, column)) pathData += `M${column} ${row}h1v1h-1z`;
    }
  }
  return { moduleCount, pathData };
}
