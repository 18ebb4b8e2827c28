import { truncateText } from './truncateText';

/** At three UTF-8 bytes per code unit, this fits the 255-byte limit of phone file systems. */
const MAX_BASE_NAME_LENGTH = 80;

/** A file name from user text that is valid on every file system. */
export function createFileName(title: string, extension: string): string {
  const baseName = title.replace(/[\x00-\x1f\\/:*?"<>|\s]+/g, ' ').replace(/^[. ]+/, '');
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH).trim() || 'Untitled'}.${extension}`;
}
