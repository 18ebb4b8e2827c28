import {
  type AiItem,
  type AiOutputDraft,
  type AiSection,
  type ComicPanel,
  DECISIONS_HEADING,
  getTodoHeading,
  KEY_POINTS_HEADING,
  MAX_COMIC_BUBBLE_LENGTH,
  MAX_COMIC_CAPTION_LENGTH,
  MAX_COMIC_PANEL_COUNT,
  MIN_COMIC_PANEL_COUNT,
  type MindMapNode,
  type Scenario,
  type SkillContent,
  type SpeakerViewpoint,
  sumBy,
  type TranscriptSegment,
  UNTITLED,
} from '@cuemark/domain';
import type { AnalysisInput, AnalysisResult } from './analyzer';
import { buildMindMap } from './buildMindMap';
import { buildRecap } from './buildRecap';
import {
  compactSections,
  MAX_LIST_LENGTH,
  selectTopItems,
  sortByTime,
  toItem,
  type Findings,
  type Viewpoint,
} from './findings';
import { formatTitle, truncateAtWord } from './text/formatting';

const MAX_SUMMARY_OUTCOME_COUNT = 5;
const MAX_ITEMS_PER_STANCE = 5;

const flattenSections = (sections: AiSection[]) => sections.flatMap(({ items }) => items);
const flattenTree = (node: MindMapNode): AiItem[] => [toItem(node), ...node.children.flatMap(flattenTree)];

function buildSummarySections(
  { sections, decisions, todos, chapters }: Findings,
  scenario: Scenario,
): AiSection[] {
  const otherTodos = todos.filter((todo) => !decisions.some(({ text }) => text === todo.text));
  const summarySections = compactSections([
    ...sections,
    { heading: DECISIONS_HEADING, items: selectTopItems(decisions, MAX_SUMMARY_OUTCOME_COUNT) },
    {
      heading: getTodoHeading(scenario),
      items: selectTopItems(otherTodos, MAX_SUMMARY_OUTCOME_COUNT).map(toItem),
    },
  ]);
  if (summarySections.length > 0) return summarySections;
  return compactSections([
    { heading: KEY_POINTS_HEADING, items: chapters.flatMap(({ keyPoints }) => keyPoints) },
  ]);
}

function buildSpeakers(
  { viewpoints, suggestedNameBySpeaker }: Findings,
  segments: TranscriptSegment[],
): SpeakerViewpoint[] {
  const totals = new Map<string, { startMs: number; talkMs: number }>();
  for (const { speaker, startMs, endMs } of sortByTime(segments)) {
    const total = totals.get(speaker) ?? { startMs, talkMs: 0 };
    total.talkMs += Math.max(0, endMs - startMs);
    totals.set(speaker, total);
  }
  const totalTalkMs = sumBy([...totals.values()], ({ talkMs }) => talkMs);
  return [...totals]
    .map(([speaker, total]) => {
      const getItems = (stance: Viewpoint['stance']) =>
        selectTopItems(
          viewpoints.filter((item) => item.speaker === speaker && item.stance === stance),
          MAX_ITEMS_PER_STANCE,
        ).map(toItem);
      const talkShare = total.talkMs / (totalTalkMs || 1);
      const suggestedName = suggestedNameBySpeaker?.get(speaker);
      return {
        speaker,
        ...total,
        talkShare,
        positions: getItems('position'),
        agreements: getItems('agreement'),
        concerns: getItems('concern'),
        ...(suggestedName && { suggestedName }),
      };
    })
    .sort((left, right) => right.talkMs - left.talkMs);
}

export function assembleOutputs(allFindings: Findings, input: AnalysisInput): AnalysisResult {
  const findings = {
    ...allFindings,
    decisions: selectTopItems(allFindings.decisions, MAX_LIST_LENGTH),
    todos: selectTopItems(allFindings.todos, MAX_LIST_LENGTH),
  };
  const decisions = findings.decisions.map((item) => ({
    ...toItem(item),
    speaker: item.speaker,
  }));
  const todos = findings.todos.map((item) => ({
    ...toItem(item),
    owner: item.owner,
    dueDate: item.dueDate,
  }));
  const { title, overview, analyzer } = findings;
  const sections = buildSummarySections(findings, input.scenario);
  const chapters = findings.chapters.map((chapter) => ({
    ...toItem(chapter),
    summary: chapter.summary,
    endMs: chapter.endMs,
  }));
  const recap = buildRecap(findings, flattenSections(sections));
  const root = buildMindMap(findings, input.segments);
  const speakers = buildSpeakers(findings, input.segments);
  const speakerItems = speakers.flatMap(({ positions, agreements, concerns }) => [
    ...positions,
    ...agreements,
    ...concerns,
  ]);
  return {
    title,
    outputs: {
      summary: {
        kind: 'summary',
        content: { overview, sections, analyzer },
        items: flattenSections(sections),
      },
      chapters: { kind: 'chapters', content: { chapters }, items: chapters.map(toItem) },
      decisions: { kind: 'decisions', content: { decisions }, items: decisions.map(toItem) },
      todos: { kind: 'todos', content: { todos }, items: todos.map(toItem) },
      recap: { kind: 'recap', content: recap, items: flattenSections(recap.sections) },
      mindmap: { kind: 'mindmap', content: { root }, items: root.children.flatMap(flattenTree) },
      speakers: { kind: 'speakers', content: { speakers }, items: speakerItems },
    },
  };
}

export function assembleSkillOutput(content: SkillContent): AiOutputDraft<'skill'> {
  if (content.format === 'markdown')
    return { kind: 'skill', content, items: flattenSections(content.sections) };
  return {
    kind: 'skill',
    content,
    items: content.format === 'list' ? content.entries : content.rows.map(toItem),
  };
}

/** At most `count` elements at equal intervals, including the first and the last. */
function sampleEvenly<Element>(elements: Element[], count: number): Element[] {
  if (elements.length <= count) return elements;
  const step = (elements.length - 1) / Math.max(1, count - 1);
  const indexes = new Set(Array.from({ length: count }, (_, index) => Math.round(index * step)));
  return elements.filter((_, index) => indexes.has(index));
}

/** A comic tells the recording from start to end, so its panels are spread over it. */
export function assembleComic(
  subject: string | null,
  candidatePanels: ComicPanel[],
): AiOutputDraft<'comic'> | null {
  if (candidatePanels.length < MIN_COMIC_PANEL_COUNT) return null;
  const panels = sampleEvenly(sortByTime(candidatePanels), MAX_COMIC_PANEL_COUNT).map((panel) => ({
    ...toItem(panel),
    text: truncateAtWord(panel.text, MAX_COMIC_BUBBLE_LENGTH),
    speaker: panel.speaker,
    mood: panel.mood,
    caption: truncateAtWord(panel.caption, MAX_COMIC_CAPTION_LENGTH),
  }));
  return {
    kind: 'comic',
    content: { title: formatTitle(subject ?? UNTITLED), panels },
    items: panels.map(toItem),
  };
}
