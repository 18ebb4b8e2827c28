export { SkillFormScreen } from './SkillFormScreen';
