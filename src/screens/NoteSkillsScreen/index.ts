export { NoteSkillsScreen } from './NoteSkillsScreen';
