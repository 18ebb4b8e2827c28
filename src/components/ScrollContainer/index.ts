export { ScrollContainer, useScrollIntoView } from './ScrollContainer';
