export { LiveParagraphs } from './LiveParagraphs';
