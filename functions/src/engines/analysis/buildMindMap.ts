import {
  type AiItem,
  countOccurrences,
  type MindMapNode,
  type TranscriptSegment,
  UNTITLED,
} from '@cuemark/domain';
import { isEnglishTranscript } from '../common/isEnglishTranscript';
import { type Findings, sortByTime, toItem } from './findings';
import { capitalizeFirst } from './text/formatting';
import { extractNounPhrases, hasTag, tagTokens, type Token } from './text/tokens';
import { extractStems } from './text/words';

const MAX_KEYWORDS_PER_TOPIC = 6;

/** A verb between "to" and its object, which the tagger can misread as a noun: "to scrap the raffle". */
function isTransitiveInfinitive(token: Token, index: number, tokens: Token[]): boolean {
  return (
    tokens[index - 1]?.word === 'to' &&
    token.separator === ' ' &&
    !hasTag(token, 'ProperNoun') &&
    /^(?:the|an?|my|y?our|his|her|its|their)$/.test(tokens[index + 1]?.word ?? '')
  );
}

/** The compound, or else the noun with `minMentionCount` mentions, whose words the recording uses most. */
function findKeyword(
  text: string,
  stemCounts: ReadonlyMap<string, number>,
  minMentionCount: number,
): string | undefined {
  const countMentions = (stems: string[]) => Math.max(...stems.map((stem) => stemCounts.get(stem) ?? 0));
  const tokens = tagTokens(text);
  return (
    extractNounPhrases(tokens.filter((token, index) => !isTransitiveInfinitive(token, index, tokens)))
      // A plural before another word is a verb that the tagger misread: "policy covers theft".
      .filter(
        (phrase) =>
          !/[^su]s /.test(phrase.text) &&
          (phrase.stems.length > 1 || countMentions(phrase.stems) >= minMentionCount),
      )
      .sort(
        (left, right) =>
          right.stems.length - left.stems.length || countMentions(right.stems) - countMentions(left.stems),
      )[0]?.text
  );
}

/** An index of the recording: its topics, and under each the things that were discussed, as keywords. */
export function buildMindMap(
  { title, chapters, decisions, todos, sections }: Findings,
  segments: TranscriptSegment[],
): MindMapNode {
  const [firstSegment] = sortByTime(segments);
  if (!firstSegment) throw new RangeError('segments must contain at least 1 segment, received 0');
  const points: AiItem[] = [
    ...decisions,
    ...sections.flatMap(({ items }) => items),
    ...todos,
    ...chapters.flatMap(({ keyPoints }) => keyPoints),
  ];
  // The tagger is English, so a point in another language is its own label.
  const isEnglish = isEnglishTranscript(points);
  const stemCounts = countOccurrences(segments.flatMap(({ text }) => [...extractStems(text)]));
  const usedLabels = new Set([title, ...chapters.map(({ text }) => text)]);
  const branches = chapters.map((chapter, index) => {
    const endMs = chapters[index + 1]?.startMs ?? Infinity;
    const children: MindMapNode[] = [];
    for (const point of points.filter(({ startMs }) => startMs >= chapter.startMs && startMs < endMs)) {
      if (children.length === MAX_KEYWORDS_PER_TOPIC) break;
      const minMentionCount = decisions.some((decision) => decision === point) ? 1 : 2;
      const keyword = isEnglish ? findKeyword(point.text, stemCounts, minMentionCount) : point.text;
      const text = capitalizeFirst(keyword ?? '');
      if (text && !usedLabels.has(text)) children.push({ ...toItem(point), text, children: [] });
      usedLabels.add(text);
    }
    const isPartOfSibling = ({ text }: AiItem) =>
      children.some(
        (sibling) => sibling.text !== text && sibling.text.toLowerCase().includes(text.toLowerCase()),
      );
    return { ...toItem(chapter), children: sortByTime(children.filter((child) => !isPartOfSibling(child))) };
  });
  return {
    text: title ?? UNTITLED,
    startMs: firstSegment.startMs,
    segmentIds: [firstSegment.id],
    children: branches.length > 1 ? branches : (branches[0]?.children ?? []),
  };
}
