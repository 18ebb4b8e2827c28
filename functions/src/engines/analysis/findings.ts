import type { AiItem, AiSection, AnalyzerKind, Chapter, DecisionItem, TodoItem } from '@cuemark/domain';

export const STANCES = ['position', 'agreement', 'concern'] as const;

/** Where a list is cut, the items with the highest `importance` remain. */
export type Ranked<Item> = Item & { importance: number };

export interface Viewpoint extends AiItem {
  speaker: string;
  stance: (typeof STANCES)[number];
}

export interface ChapterFinding extends Chapter {
  /** The most important first. */
  keyPoints: AiItem[];
}

/** What either analyzer determines about a transcript; `assembleOutputs` lays it out as the seven outputs. */
export interface Findings {
  analyzer: AnalyzerKind;
  title: string | null;
  overview: string;
  /** The outcome in one sentence; without it, the recap counts its items. */
  headline?: string;
  /** The summary's scenario-specific sections. */
  sections: AiSection[];
  chapters: ChapterFinding[];
  /** The course of the conversation; without it, the recap takes a key point from each chapter. */
  narrative?: AiItem[];
  decisions: Ranked<DecisionItem>[];
  /** Decisions on details, which only the recap lists. */
  minorDecisions?: AiItem[];
  todos: Ranked<TodoItem>[];
  viewpoints: Ranked<Viewpoint>[];
  openIssues: AiItem[];
  /** Questions with their answers, which the summary does not hold. */
  answers?: AiItem[];
  suggestedNameBySpeaker?: ReadonlyMap<string, AiItem>;
}

/** Bounds each list, which keeps every output far below Firestore's document size limit. */
export const MAX_LIST_LENGTH = 100;

export function toItem({ text, startMs, segmentIds, isDoubtful }: AiItem): AiItem {
  return { text, startMs, segmentIds, ...(isDoubtful && { isDoubtful }) };
}

/** `toItem` that keeps the quoted speaker. */
export function toQuotation(item: AiItem): AiItem {
  return { ...toItem(item), ...(item.speaker && { speaker: item.speaker }) };
}

export function compactSections(sections: AiSection[]): AiSection[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ heading, items }) => ({ heading, items: items.map(toQuotation) }));
}

export function mergeSegmentIds(...items: AiItem[]): string[] {
  return [...new Set(items.flatMap(({ segmentIds }) => segmentIds))];
}

export function sortByTime<Item extends { startMs: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.startMs - right.startMs);
}

/** The `count` most important of `items`, in the order in which they were said. */
export function selectTopItems<Item extends Ranked<AiItem>>(items: readonly Item[], count: number): Item[] {
  const topItems = new Set(
    items.toSorted((left, right) => right.importance - left.importance).slice(0, count),
  );
  return sortByTime(items.filter((item) => topItems.has(item)));
}

export function groupByHeading(items: (AiItem & { heading: string })[]): AiSection[] {
  return [...new Set(items.map(({ heading }) => heading))].map((heading) => ({
    heading,
    items: items.filter((item) => item.heading === heading).map(toQuotation),
  }));
}
