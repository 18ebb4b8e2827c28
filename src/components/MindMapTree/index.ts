export { MindMapTree } from './MindMapTree';
