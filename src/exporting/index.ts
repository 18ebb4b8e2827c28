export { formatNoteMarkdown } from './noteMarkdown';
export { createNoteSharing, type NoteSharing } from './noteSharing';
export { formatOutputMarkdown } from './outputMarkdown';
export { readNoteDocument } from './readNoteDocument';
export { formatSkillText } from './skillFormats';
export { formatTranscriptSrt } from './transcriptSrt';
