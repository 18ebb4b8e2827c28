import {
  type AiOutput,
  type AiOutputKind,
  type MindMapNode,
  OUTDATED_LABEL,
  type ResolvedOutput,
  type ResolvedTodo,
  type SpeakerViewpoint,
} from '@cuemark/domain';
import {
  escapeMarkdown,
  formatItem,
  formatList,
  formatListSections,
  formatSection,
  joinBlocks,
} from './markdownSyntax';
import { formatSkillMarkdown } from './skillFormats';

/** In the order of an exported note. */
export const OUTPUT_TITLES: Record<AiOutputKind, string> = {
  summary: 'Summary',
  decisions: 'Decisions',
  todos: 'To-dos',
  chapters: 'Chapters',
  recap: 'Recap',
  mindmap: 'Mind map',
  speakers: 'Speakers',
  skill: 'Skill',
  comic: 'Comic',
  translation: 'Translation',
  clientFields: 'Suggestions',
};

export function formatTodoList(todos: readonly ResolvedTodo[]): string {
  const lines = todos.map((todo) => {
    const assignee = todo.assignee && escapeMarkdown(todo.assignee);
    const parts = [formatItem(todo), assignee, todo.dueDate && `due ${todo.dueDate}`];
    return `- [${todo.done ? 'x' : ' '}] ${parts.filter(Boolean).join(' · ')}`;
  });
  return lines.join('\n');
}

function formatMindMap(node: MindMapNode, depth = 0): string {
  const children = node.children.map((child) => formatMindMap(child, depth + 1));
  return [`${'  '.repeat(depth)}- ${formatItem(node)}`, ...children].join('\n');
}

function formatViewpoint(viewpoint: SpeakerViewpoint): string {
  const content = joinBlocks([
    `${Math.round(viewpoint.talkShare * 100)}% of speaking time`,
    formatSection(4, 'Positions', formatList(viewpoint.positions)),
    formatSection(4, 'Agreements', formatList(viewpoint.agreements)),
    formatSection(4, 'Concerns', formatList(viewpoint.concerns)),
  ]);
  return formatSection(3, viewpoint.speaker, content);
}

function formatContent({ kind, content }: AiOutput): string {
  switch (kind) {
    case 'summary':
      return joinBlocks([escapeMarkdown(content.overview), formatListSections(content.sections)]);
    case 'recap':
      return joinBlocks([escapeMarkdown(content.headline), formatListSections(content.sections)]);
    case 'decisions':
      return formatList(content.decisions);
    case 'chapters':
      return joinBlocks(
        content.chapters.flatMap((chapter) => [
          `### ${formatItem(chapter)}`,
          escapeMarkdown(chapter.summary),
        ]),
      );
    case 'mindmap':
      return formatMindMap(content.root);
    case 'speakers':
      return joinBlocks(content.speakers.map(formatViewpoint));
    case 'comic':
      return formatList(content.panels);
    case 'skill':
      return formatSkillMarkdown(content);
    // `formatNoteMarkdown` formats these from the to-do records and the transcript.
    case 'todos':
    case 'translation':
      return '';
    // Unreviewed suggestions are not part of a shared note.
    case 'clientFields':
      return '';
  }
}

/** One AI output under a level-2 heading; empty when it has no content. */
export function formatOutputMarkdown(output: ResolvedOutput): string {
  const title = output.kind === 'skill' ? output.content.skillName : OUTPUT_TITLES[output.kind];
  const isLabelled = output.isOutdated && (output.kind === 'skill' || output.kind === 'comic');
  return formatSection(2, isLabelled ? `${title} (${OUTDATED_LABEL})` : title, formatContent(output));
}
