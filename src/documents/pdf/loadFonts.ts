import { create, type Font } from 'fontkit';
import type { FallbackFontFamily } from '../../theme/fallbackFontAssets';
import type { AppDependencies } from '../../types';
import { DOCUMENT_STYLES } from '../documentStyles';

/** The characters for which each fallback font is worth reading, in order of preference. Hermes lacks some `scx` values. */
const FALLBACK_PATTERNS: Record<FallbackFontFamily, RegExp> = {
  NotoSansArabic: /[\p{sc=Arabic}\u0600-\u06ff]/u,
  NotoSansArmenian: /\p{sc=Armenian}/u,
  NotoSansBengali: /\p{sc=Bengali}/u,
  NotoSansCanadianAboriginal: /\p{sc=Canadian_Aboriginal}/u,
  NotoSansCherokee: /\p{sc=Cherokee}/u,
  NotoSansDevanagari: /[\p{sc=Devanagari}।॥]/u,
  NotoSansEthiopic: /\p{sc=Ethiopic}/u,
  NotoSansGeorgian: /\p{sc=Georgian}/u,
  NotoSansGujarati: /\p{sc=Gujarati}/u,
  NotoSansGurmukhi: /\p{sc=Gurmukhi}/u,
  NotoSansHebrew: /\p{sc=Hebrew}/u,
  NotoSansKannada: /\p{sc=Kannada}/u,
  NotoSansKhmer: /\p{sc=Khmer}/u,
  NotoSansKR: /\p{sc=Hangul}/u,
  NotoSansLao: /\p{sc=Lao}/u,
  NotoSansMalayalam: /\p{sc=Malayalam}/u,
  NotoSansMeeteiMayek: /\p{sc=Meetei_Mayek}/u,
  NotoSansMyanmar: /\p{sc=Myanmar}/u,
  NotoSansNKo: /\p{sc=Nko}/u,
  NotoSansOlChiki: /\p{sc=Ol_Chiki}/u,
  NotoSansOriya: /\p{sc=Oriya}/u,
  NotoSansSinhala: /\p{sc=Sinhala}/u,
  NotoSansSyriac: /\p{sc=Syriac}/u,
  NotoSansTamil: /\p{sc=Tamil}/u,
  NotoSansTelugu: /\p{sc=Telugu}/u,
  NotoSansThaana: /\p{sc=Thaana}/u,
  NotoSansThai: /[\p{sc=Thai}฿]/u,
  NotoSansTifinagh: /\p{sc=Tifinagh}/u,
  NotoSerifTibetan: /\p{sc=Tibetan}/u,
  NotoSans: /./u,
  NotoSansSC: /[\p{sc=Han}\u2460-\u2473\u3000-\u33ff\uff00-\uffe6]/u,
  // Follows NotoSansSC, because it has the vertical forms of Chinese punctuation.
  NotoSansMongolian: /\p{sc=Mongolian}/u,
  NotoSansMath: /[\u2190-\u22ff]/u,
  NotoSansSymbols2: /[\u2300-\u2bff]/u,
  NotoEmoji: /\p{Emoji}/u,
};

const BLANK_PATTERN = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export type FontSet = Map<string, { bytes: Uint8Array; font: Font; isFallback: boolean }>;

function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Reads the fonts of `DOCUMENT_STYLES`, and only the fallback fonts that `text` needs. */
export async function loadFonts(text: string, readFont: AppDependencies['readFont']): Promise<FontSet> {
  const fonts: FontSet = new Map();
  async function loadFont(fontFamily: string, isFallback: boolean): Promise<Font> {
    const bytes = await readFont(fontFamily);
    const font = create(bytes) as Font;
    fonts.set(fontFamily, { bytes, font, isFallback });
    return font;
  }

  const styleFamilies = new Set(Object.values(DOCUMENT_STYLES).map(({ fontFamily }) => fontFamily));
  const styleFonts = await Promise.all([...styleFamilies].map((fontFamily) => loadFont(fontFamily, false)));
  let missingCharacters = [...new Set(text.normalize('NFC'))].filter((character) =>
    styleFonts.some((font) => !hasGlyphs(font, character)),
  );
  for (const [fontFamily, pattern] of Object.entries(FALLBACK_PATTERNS)) {
    if (!missingCharacters.some((character) => pattern.test(character))) continue;
    const font = await loadFont(fontFamily, true);
    missingCharacters = missingCharacters.filter((character) => !hasGlyphs(font, character));
  }
  return fonts;
}

/** The font that has all of `cluster`, a character with its combining marks; undefined when none does. */
export function findFontFamily(fonts: FontSet, preferredFamily: string, cluster: string): string | undefined {
  for (const [fontFamily, { font, isFallback }] of fonts) {
    if ((isFallback || fontFamily === preferredFamily) && hasGlyphs(font, cluster)) return fontFamily;
  }
  return undefined;
}

/** The visible characters of `text` that no font has. */
export async function listMissingCharacters(
  text: string,
  readFont: AppDependencies['readFont'],
): Promise<string[]> {
  const fonts = await loadFonts(text, readFont);
  return [...new Set(text.normalize('NFC'))].filter(
    (character) =>
      !BLANK_PATTERN.test(character) && !findFontFamily(fonts, DOCUMENT_STYLES.prose.fontFamily, character),
  );
}
