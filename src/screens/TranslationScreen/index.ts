export { TranslationScreen } from './TranslationScreen';
