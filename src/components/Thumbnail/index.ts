export { Thumbnail } from './Thumbnail';
export { getInitials } from './getInitials';
