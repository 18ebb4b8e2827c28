import { type AiItem, countOccurrences, foldText, isUnspacedText, splitWords } from '@cuemark/domain';
import type { Recording } from './recording';

/** `speaker` is a speaker code. */
export interface NameClaim {
  speaker: string;
  name: string;
}

const joinWords = (text: string) => ` ${splitWords(text).join(' ').replace(/'s\b/g, '')} `;

function findMention({ input }: Recording, name: string): AiItem | undefined {
  const normalizeText = isUnspacedText(name) || /^\p{sc=Hangul}/u.test(name) ? foldText : joinWords;
  const words = normalizeText(name);
  const segment = words.trim() && input.segments.find(({ text }) => normalizeText(text).includes(words));
  return segment ? { text: name, startMs: segment.startMs, segmentIds: [segment.id] } : undefined;
}

/** One name that was said for each unnamed speaker code, and one speaker for each name; the most claimed wins. */
export function reconcileNames(recording: Recording, claims: readonly NameClaim[]): Map<string, AiItem> {
  const getKey = ({ speaker, name }: NameClaim) => `${speaker} ${foldText(name)}`;
  const counts = countOccurrences(claims.map(getKey));
  const getCount = (claim: NameClaim) => counts.get(getKey(claim)) ?? 0;
  const usedNames = new Set([...recording.speakerByCode.values()].map(foldText));
  const nameByCode = new Map<string, AiItem>();
  for (const { speaker, name } of claims.toSorted((left, right) => getCount(right) - getCount(left))) {
    const isUnnamed = recording.speakerByCode.has(speaker) && !recording.description.speakers?.[speaker];
    if (!isUnnamed || nameByCode.has(speaker) || usedNames.has(foldText(name))) continue;
    const mention = findMention(recording, name.trim());
    if (!mention) continue;
    nameByCode.set(speaker, mention);
    usedNames.add(foldText(name));
  }
  return nameByCode;
}

export function replaceSpeakerCodes(text: string, speakerByCode: ReadonlyMap<string, string>): string {
  return text.replace(/\bS(?:PK)?\d+\b/g, (code) => speakerByCode.get(code) ?? code);
}
