export { NoteProductsItem } from './NoteProductsItem';
