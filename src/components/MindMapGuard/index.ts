export { MindMapGuard, type MindMapProps } from './MindMapGuard';
