export { MindMapScreen } from './MindMapScreen';
