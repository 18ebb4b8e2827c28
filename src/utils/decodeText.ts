import { defineErrors } from '@cuemark/domain';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

const createEncodingError = defineErrors({
  text_encoding_unsupported:
    'This file\'s text encoding can\'t be read. Save it again as UTF-8 ("CSV UTF-8" in Excel).',
});

/** Reads a user's file by the WHATWG decode algorithm: UTF-8, or UTF-16 with a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (/[\0\ufffd]/.test(text))
    throw createEncodingError('text_encoding_unsupported', 'bytes has NUL or an invalid sequence');
  return text;
}
