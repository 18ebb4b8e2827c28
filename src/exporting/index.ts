export { formatNoteMarkdown } from './noteMarkdown';
export { createNoteSharing, type NoteSharing } from './noteSharing';
export { formatOutputMarkdown, formatTodoList } from './outputMarkdown';
export { readNoteDocument } from './readNoteDocument';
export { formatTranscriptSrt } from './transcriptSrt';
