export { ListViewport } from './ListViewport';
