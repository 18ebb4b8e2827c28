import { TextDecoder as StandardTextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Expo's `TextDecoder` accepts only UTF-8, and fontkit constructs one for ASCII when it is evaluated. */
export function installTextDecoder(): void {
  Object.assign(globalThis, { TextDecoder: StandardTextDecoder });
}
