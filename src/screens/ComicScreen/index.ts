export { ComicScreen } from './ComicScreen';
