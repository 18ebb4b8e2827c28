/** A control word with its parameter, a run of escaped bytes, a control symbol, a brace, or text. */
const TOKEN_PATTERN = /\\([a-z]+)(-?\d+)? ?|((?:\\'[\da-f]{2}[\r\n]*){1,1000})|\\[^]|[{}]|([^\\{}\r\n]+)/gi;
const CHARACTER_SETS = [
  { id: 128, codePage: 932, encoding: 'shift_jis' },
  { id: 129, codePage: 949, encoding: 'euc-kr' },
  { id: 134, codePage: 936, encoding: 'gbk' },
  { id: 136, codePage: 950, encoding: 'big5' },
  ...Object.entries({
    161: 1253,
    162: 1254,
    163: 1258,
    177: 1255,
    178: 1256,
    186: 1257,
    204: 1251,
    222: 874,
    238: 1250,
  }).map(([id, codePage]) => ({ id: Number(id), codePage, encoding: `windows-${codePage}` })),
];

/**
 * officeparser prints the fallback characters after a `\u`, and knows no font's character set and no double-byte
 * code page. This removes the fallbacks and rewrites the bytes of those encodings as `\u` words.
 */
export function normalizeRtfCharacters(content: Buffer): Buffer {
  const encodingByFontId = new Map<number, string | undefined>();
  let documentEncoding: string | undefined;
  let group = { fallbackLength: 1, fontId: 0 };
  const parentGroups: (typeof group)[] = [];
  let skipCount = 0;

  function removeFallback(characters: string): string {
    const remainder = characters.slice(skipCount);
    skipCount -= characters.length - remainder.length;
    return remainder;
  }

  function convertBytes(escapedBytes: string): string {
    const characters = Buffer.from(escapedBytes.replace(/[^\da-f]/gi, ''), 'hex').toString('latin1');
    const bytes = Buffer.from(removeFallback(characters), 'latin1');
    const encoding = encodingByFontId.get(group.fontId) ?? documentEncoding;
    return encoding
      ? new TextDecoder(encoding).decode(bytes).replace(/[^]/g, (unit) => `\\u${unit.charCodeAt(0)} `)
      : bytes.toString('hex').replace(/../g, "\\'$&");
  }

  function convertToken(
    token: string,
    word?: string,
    parameter?: string,
    escapedBytes?: string,
    text?: string,
  ) {
    if (escapedBytes) return convertBytes(escapedBytes);
    if (text) return removeFallback(text);
    const value = Number(parameter);
    skipCount = word === 'u' ? group.fallbackLength : 0;
    if (token === '{') parentGroups.push({ ...group });
    if (token === '}') group = parentGroups.pop() ?? group;
    if (word === 'uc') group.fallbackLength = Math.max(0, value || 0);
    if (word === 'f') group.fontId = value;
    if (word === 'fcharset')
      encodingByFontId.set(group.fontId, CHARACTER_SETS.find(({ id }) => id === value)?.encoding);
    if (word === 'ansicpg')
      documentEncoding = CHARACTER_SETS.find(({ codePage }) => codePage === value)?.encoding;
    return word === 'u' ? `\\u${value} ` : token;
  }

  return Buffer.from(content.toString('latin1').replace(TOKEN_PATTERN, convertToken), 'latin1');
}
