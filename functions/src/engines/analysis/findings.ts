import type { AiItem, AiSection, AnalyzerKind, Chapter, DecisionItem, TodoItem } from '@cuemark/domain';

export const STANCES = ['position', 'agreement', 'concern'] as const;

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
  /** The summary's scenario-specific sections. */
  sections: AiSection[];
  chapters: ChapterFinding[];
  decisions: DecisionItem[];
  todos: TodoItem[];
  openIssues: AiItem[];
  viewpoints: Viewpoint[];
}

/** Bounds each list, which keeps every output far below Firestore's document size limit. */
export const MAX_LIST_LENGTH = 100;

export function toItem({ text, startMs, segmentIds }: AiItem): AiItem {
  return { text, startMs, segmentIds };
}

export function mergeSegmentIds(...items: AiItem[]): string[] {
  return [...new Set(items.flatMap(({ segmentIds }) => segmentIds))];
}

export function sortByTime<Item extends { startMs: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.startMs - right.startMs);
}

/** At most `count` elements at equal intervals, including the first and the last. */
export function sampleEvenly<Element>(elements: Element[], count: number): Element[] {
  if (elements.length <= count) return elements;
  const step = (elements.length - 1) / Math.max(1, count - 1);
  const indexes = new Set(Array.from({ length: count }, (_, index) => Math.round(index * step)));
  return elements.filter((_, index) => indexes.has(index));
}

export function groupByHeading(items: (AiItem & { heading: string })[]): AiSection[] {
  return [...new Set(items.map(({ heading }) => heading))].map((heading) => ({
    heading,
    items: items.filter((item) => item.heading === heading).map(toItem),
  }));
}
