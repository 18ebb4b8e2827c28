import {
  type AiItem,
  type AiOutput,
  type AiSection,
  type MindMapNode,
  type SkillContent,
  type SkillItem,
  UNTITLED,
} from '../analysis';
import { replaceChapterTitle, resolveCopy } from './copies';
import type { ResolvedNote, Revision } from './resolvedNote';
import { toTodoLine } from './resolveTodos';
import { resolveViewpoints } from './resolveViewpoints';
import type { SourceChanges } from './sourceChanges';

interface OutputContext extends Pick<
  ResolvedNote,
  'note' | 'segments' | 'summary' | 'decisions' | 'chapters' | 'todos'
> {
  /** Of every line that other outputs can repeat. */
  revisions: readonly Revision[];
  chapterRevisions: readonly Revision[];
  changes: SourceChanges;
}

const flattenSections = (sections: readonly AiSection[]) => sections.flatMap(({ items }) => items);
const flattenTree = ({ children, ...item }: MindMapNode): AiItem[] => [
  item,
  ...children.flatMap(flattenTree),
];
const escapePunctuation = (name: string) => name.replace(/[\\`*_[\]<>|~#&]/g, '\\$&');

/** True for a keyword of a line that has been deleted, or rewritten without it. */
function isRemovedKeyword({ text, startMs, children }: MindMapNode, revisions: readonly Revision[]): boolean {
  const hasKeyword = (line: AiItem | null) => line?.text.toLowerCase().includes(text.toLowerCase());
  const sources = revisions.filter(({ original }) => original.startMs === startMs && hasKeyword(original));
  return children.length === 0 && sources.length > 0 && !sources.some(({ current }) => hasKeyword(current));
}

function resolveNodes(nodes: readonly MindMapNode[], context: OutputContext): MindMapNode[] {
  return nodes.flatMap((node) => {
    const children = resolveNodes(node.children, context);
    const [current] = resolveCopy(node, [...context.chapterRevisions, ...context.revisions], context.changes);
    // A branch that only groups its children, such as "Next steps", goes with the last of them.
    const isEmptied = node.children.length > 0 && children.length === 0;
    const isRemoved = !current?.target && (isEmptied || isRemovedKeyword(node, context.revisions));
    return current && !isRemoved ? { ...current, children } : children;
  });
}

function resolveSkill(content: SkillContent, { revisions, changes }: OutputContext) {
  const { resolveText, resolveItem } = changes;
  const resolveEntry = (item: SkillItem): SkillItem[] =>
    item.markdown === undefined
      ? resolveCopy(item, revisions, changes)
      : [{ ...resolveItem(item), markdown: resolveText(item.markdown, item, escapePunctuation) }];
  switch (content.format) {
    case 'list': {
      const entries = content.entries.flatMap(resolveEntry);
      return { content: { ...content, entries }, items: entries };
    }
    case 'markdown': {
      const sections = content.sections.map(({ heading, items }) => ({
        heading: resolveText(heading),
        items: items.flatMap(resolveEntry),
      }));
      return { content: { ...content, sections }, items: flattenSections(sections) };
    }
    case 'table': {
      const rows = content.rows.map((row) => ({
        ...resolveItem(row),
        cells: row.cells.map((cell) => resolveText(cell, row)),
      }));
      const footnote = content.footnote && resolveText(content.footnote, undefined, escapePunctuation);
      return { content: { ...content, rows, footnote }, items: rows };
    }
  }
}

export function resolveOutput(output: AiOutput, context: OutputContext): AiOutput {
  const { note, segments, summary, decisions, chapters, revisions, chapterRevisions, changes } = context;
  const { resolveText, resolveItem } = changes;
  const resolveTitle = (title: string) => (title === UNTITLED && note.title.trim()) || resolveText(title);
  switch (output.kind) {
    case 'summary': {
      const { overview, sections } = summary;
      return {
        ...output,
        content: { ...output.content, overview, sections },
        items: flattenSections(sections),
      };
    }
    case 'decisions':
      return { ...output, content: { decisions }, items: decisions };
    case 'chapters':
      return { ...output, content: { chapters }, items: chapters };
    case 'todos': {
      const todos = context.todos.map((todo) => ({
        ...toTodoLine(todo),
        owner: todo.assignee,
        dueDate: todo.dueDate,
      }));
      return { ...output, content: { todos }, items: todos };
    }
    case 'recap': {
      const sections = output.content.sections
        .map(({ heading, items }) => ({
          heading: replaceChapterTitle(heading, chapterRevisions),
          items: items
            .flatMap((item) => resolveCopy(item, revisions, changes))
            .map((item) => ({ ...item, text: replaceChapterTitle(item.text, chapterRevisions) }))
            .filter(({ text }) => text !== ''),
        }))
        .filter(({ items }) => items.length > 0);
      const content = { headline: resolveText(output.content.headline), sections };
      return { ...output, content, items: flattenSections(sections) };
    }
    case 'mindmap': {
      const { root } = output.content;
      const children = resolveNodes(root.children, context);
      const content = { root: { ...root, text: resolveTitle(root.text), children } };
      return { ...output, content, items: children.flatMap(flattenTree) };
    }
    case 'speakers': {
      const speakers = resolveViewpoints(output.content.speakers, segments, changes);
      const items = speakers.flatMap(({ positions, agreements, concerns }) =>
        positions.concat(agreements, concerns),
      );
      return { ...output, content: { speakers }, items };
    }
    case 'comic': {
      const panels = output.content.panels.map((panel) => ({
        ...resolveItem(panel),
        caption: resolveText(panel.caption, panel),
      }));
      return { ...output, content: { title: resolveTitle(output.content.title), panels }, items: panels };
    }
    case 'skill':
      return { ...output, ...resolveSkill(output.content, context) };
    // These compare their own checksums with the transcript.
    case 'translation':
    case 'clientFields':
      return output;
  }
}
