export * from './clipRange';
export { createNoteModel } from './createNoteModel';
export { formatNoteMarkdown } from './noteMarkdown';
export { getDefaultSectionIds, listNoteSections } from './noteSections';
export { createNoteSharing, type NoteSharing } from './noteSharing';
export { formatOutputMarkdown } from './outputMarkdown';
export { readNoteDocument } from './readNoteDocument';
export { formatSkillText } from './skillFormats';
export { formatTranscriptSrt, formatTranscriptVtt } from './subtitleFormats';
