import { ComicScreen } from '../../screens/ComicScreen';
import { MindMapScreen } from '../../screens/MindMapScreen';
import { NoteSkillsScreen } from '../../screens/NoteSkillsScreen';
import { SkillFormScreen } from '../../screens/SkillFormScreen';
import { SkillsScreen } from '../../screens/SkillsScreen';
import { TranslationScreen } from '../../screens/TranslationScreen';
import { VocabularyScreen } from '../../screens/VocabularyScreen';
import type { RouteTable } from './routeTable';

export const analysisRoutes = {
  MindMap: () => MindMapScreen,
  Comic: () => ComicScreen,
  NoteSkills: () => NoteSkillsScreen,
  Translation: () => TranslationScreen,
  Skills: () => SkillsScreen,
  Vocabulary: () => VocabularyScreen,
  SkillForm: () => SkillFormScreen,
} satisfies RouteTable;
