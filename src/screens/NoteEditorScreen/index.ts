export { NoteEditorScreen } from './NoteEditorScreen';
