export { NoteThumbnail } from './NoteThumbnail';
