import { ComicScreen } from '../../screens/ComicScreen';
import { MindMapScreen } from '../../screens/MindMapScreen';
import { NoteSkillsScreen } from '../../screens/NoteSkillsScreen';
import { SkillFormScreen } from '../../screens/SkillFormScreen';
import { SkillsScreen } from '../../screens/SkillsScreen';
import type { RouteTable } from './routeTable';

export const analysisRoutes = {
  MindMap: () => MindMapScreen,
  Comic: () => ComicScreen,
  NoteSkills: () => NoteSkillsScreen,
  Skills: () => SkillsScreen,
  SkillForm: () => SkillFormScreen,
} satisfies RouteTable;
