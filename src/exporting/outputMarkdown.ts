import {
  type AiOutput,
  type AiOutputKind,
  getSpeakerName,
  type MindMapNode,
  type Note,
  type SpeakerViewpoint,
  type Todo,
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

type SpeakerNames = Note['speakerNames'];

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

export function formatTodoList(
  todos: readonly (Pick<Todo, 'text' | 'startMs' | 'done' | 'assignee' | 'dueDate'> & {
    isDoubtful?: boolean;
  })[],
  speakerNames: SpeakerNames,
): string {
  const lines = todos.map((todo) => {
    const assignee = todo.assignee && escapeMarkdown(getSpeakerName(todo.assignee, speakerNames));
    const parts = [formatItem(todo), assignee, todo.dueDate && `due ${todo.dueDate}`];
    return `- [${todo.done ? 'x' : ' '}] ${parts.filter(Boolean).join(' · ')}`;
  });
  return lines.join('\n');
}

function formatMindMap(node: MindMapNode, depth = 0): string {
  const children = node.children.map((child) => formatMindMap(child, depth + 1));
  return [`${'  '.repeat(depth)}- ${formatItem(node)}`, ...children].join('\n');
}

function formatViewpoint(viewpoint: SpeakerViewpoint, speakerNames: SpeakerNames): string {
  const content = joinBlocks([
    `${Math.round(viewpoint.talkShare * 100)}% of speaking time`,
    formatSection(4, 'Positions', formatList(viewpoint.positions)),
    formatSection(4, 'Agreements', formatList(viewpoint.agreements)),
    formatSection(4, 'Concerns', formatList(viewpoint.concerns)),
  ]);
  return formatSection(3, getSpeakerName(viewpoint.speaker, speakerNames), content);
}

function formatContent({ kind, content }: AiOutput, speakerNames: SpeakerNames): string {
  switch (kind) {
    case 'summary':
      return joinBlocks([escapeMarkdown(content.overview), formatListSections(content.sections)]);
    case 'recap':
      return joinBlocks([escapeMarkdown(content.headline), formatListSections(content.sections)]);
    case 'decisions':
      return formatList(content.decisions);
    case 'todos':
      return formatTodoList(
        content.todos.map((todo) => ({ ...todo, assignee: todo.owner, done: false })),
        speakerNames,
      );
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
      return joinBlocks(content.speakers.map((viewpoint) => formatViewpoint(viewpoint, speakerNames)));
    case 'comic':
      return formatList(
        content.panels.map((panel) => ({
          ...panel,
          text: `${getSpeakerName(panel.speaker, speakerNames)}: ${panel.text}`,
        })),
      );
    case 'skill':
      return formatSkillMarkdown(content);
    // `formatNoteMarkdown` joins its pages with the transcript's speakers and times.
    case 'translation':
      return '';
    // Unreviewed suggestions are not part of a shared note.
    case 'clientFields':
      return '';
  }
}

/** One AI output under a level-2 heading; empty when it has no content. */
export function formatOutputMarkdown(output: AiOutput, speakerNames: SpeakerNames): string {
  const title = output.kind === 'skill' ? output.content.skillName : OUTPUT_TITLES[output.kind];
  return formatSection(2, title, formatContent(output, speakerNames));
}
