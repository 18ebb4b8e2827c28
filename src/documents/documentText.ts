export const RIGHT_TO_LEFT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}\p{sc=Syriac}\p{sc=Thaana}]/u;
/** Control characters, lone surrogates and noncharacters: XML forbids them and no font has them. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** A paragraph runs in the direction of its first letter. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

export function splitPrintableLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .map((line) => line.replace(/\t/g, '    ').replace(UNPRINTABLE_PATTERN, ''));
}
