import { findIndexAtOffset } from '@cuemark/domain';
import type { NoteAnalysis } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useStableCallback } from '../../hooks/useStableCallback';
import { type LineDraft, LineSheet } from './LineSheet';
import { TodoSheet, type TodoTarget } from './TodoSheet';
import type { LineEditor } from './types';

/** The caller renders `sheets`. */
export function useLineEditor(analysis: NoteAnalysis) {
  const { note, segments, chapters, todos, isEditable } = analysis;
  const { player } = useServices();
  const lineSheet = useSheetTarget<LineDraft>();
  const todoSheet = useSheetTarget<TodoTarget>();

  function getPlayingLineStart(): number {
    const positionMs = Math.round(player.getPosition(note.id));
    return segments[Math.max(0, findIndexAtOffset(segments, positionMs))]?.startMs ?? positionMs;
  }

  const editLine: LineEditor['editLine'] = useStableCallback(({ text, target }) => {
    if (target?.kind !== 'todo') return target && lineSheet.open({ text, target });
    const todo = todos.find(({ id }) => id === target.id);
    if (todo) todoSheet.open({ todo, startMs: todo.startMs });
  });
  const addLine: LineEditor['addLine'] = useStableCallback((kind, source) => {
    const { text, startMs } = source ?? { text: '', startMs: getPlayingLineStart() };
    const existingChapter = kind === 'chapter' && chapters.find((chapter) => chapter.startMs === startMs);
    if (existingChapter) editLine(existingChapter);
    else if (kind === 'todo') todoSheet.open({ text, startMs });
    else
      lineSheet.open({
        text: kind === 'chapter' ? '' : text,
        target: { kind, originalText: null, startMs, heading: '' },
      });
  });

  const sheets = (
    <>
      {lineSheet.props && (
        <LineSheet key={`line-${lineSheet.key}`} {...lineSheet.props} analysis={analysis} />
      )}
      {todoSheet.props && (
        <TodoSheet key={`todo-${todoSheet.key}`} {...todoSheet.props} analysis={analysis} />
      )}
    </>
  );
  return { editor: isEditable ? { editLine, addLine } : undefined, sheets };
}
