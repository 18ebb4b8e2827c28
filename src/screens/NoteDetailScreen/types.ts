import type { EditTarget, ResolvedItem } from '@cuemark/domain';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';

export type NoteTabName =
  | 'overview'
  | 'transcript'
  | 'summary'
  | 'chapters'
  | 'decisions'
  | 'todos'
  | 'recap'
  | 'mindMap'
  | 'speakers';

export type LineKind = Exclude<EditTarget['kind'], 'overview'> | 'todo';

/** Opens the sheet of a summary line, decision, chapter or to-do. */
export interface LineEditor {
  editLine(this: void, line: Pick<ResolvedItem, 'text' | 'target'>): void;
  /** Without `source`, the new line is empty and starts at the playback position. */
  addLine(this: void, kind: LineKind, source?: { text: string; startMs: number }): void;
}

export interface EditorProps extends AnalysisProps {
  /** Undefined for a teammate's note. */
  editor?: LineEditor;
}

export interface TabProps extends EditorProps {
  onSelectTab: (name: NoteTabName) => void;
}
