export { AiSections, NoteTimestampChip } from './AiItems';
