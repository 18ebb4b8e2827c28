export { AiItemRow, AiSections, NoteTimestampChip } from './AiItems';
