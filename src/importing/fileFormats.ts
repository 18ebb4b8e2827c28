import type { AttachmentKind } from '@cuemark/domain';

export interface FileFormat {
  kind: AttachmentKind | 'audio';
  extension: string;
  mime: string;
}

const defineFormat = (kind: FileFormat['kind'], mime: string, extension: string, ...aliases: string[]) =>
  [extension, ...aliases].map((key) => [key, { kind, extension, mime }] as const);

/** Supported formats by the extension that file-type reports. Players choose a decoder by the stored extension. */
export const FILE_FORMATS = new Map<string, FileFormat>([
  ...defineFormat('audio', 'audio/aac', 'aac'),
  ...defineFormat('audio', 'audio/aiff', 'aiff', 'aif'),
  ...defineFormat('audio', 'audio/amr', 'amr'),
  ...defineFormat('audio', 'audio/3gpp', '3gp', '3g2'),
  ...defineFormat('audio', 'audio/flac', 'flac'),
  ...defineFormat('audio', 'audio/mp4', 'm4a', 'm4b', 'm4v', 'mp4', 'mov'),
  ...defineFormat('audio', 'audio/mpeg', 'mp3'),
  ...defineFormat('audio', 'audio/ogg', 'ogg', 'oga'),
  ...defineFormat('audio', 'audio/ogg', 'opus'),
  ...defineFormat('audio', 'audio/wav', 'wav'),
  ...defineFormat('audio', 'audio/webm', 'webm', 'mkv'),
  ...defineFormat('audio', 'audio/x-caf', 'caf'),
  ...defineFormat('audio', 'audio/x-ms-wma', 'wma', 'asf'),
  ...defineFormat('image', 'image/avif', 'avif'),
  ...defineFormat('image', 'image/bmp', 'bmp'),
  ...defineFormat('image', 'image/gif', 'gif'),
  ...defineFormat('image', 'image/heic', 'heic'),
  ...defineFormat('image', 'image/jpeg', 'jpg'),
  ...defineFormat('image', 'image/png', 'png', 'apng'),
  ...defineFormat('image', 'image/tiff', 'tif'),
  ...defineFormat('image', 'image/webp', 'webp'),
  ...defineFormat('pdf', 'application/pdf', 'pdf'),
  ...defineFormat('doc', 'application/msword', 'doc'),
  ...defineFormat('doc', 'application/rtf', 'rtf'),
  ...defineFormat('doc', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', 'docx'),
  ...defineFormat('doc', 'application/vnd.openxmlformats-officedocument.presentationml.presentation', 'pptx'),
  ...defineFormat('doc', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'xlsx'),
  ...defineFormat('text', 'application/x-subrip', 'srt'),
  ...defineFormat('text', 'text/vtt', 'vtt'),
  ...defineFormat('text', 'text/csv', 'csv'),
  ...defineFormat('text', 'text/markdown', 'md', 'markdown'),
  ...defineFormat('text', 'text/plain', 'txt'),
]);

/** Replace the entries of `FILE_FORMATS` for a file with a video track. It is kept whole, and its sound is played. */
export const VIDEO_FORMATS = new Map<string, FileFormat>([
  ...defineFormat('audio', 'video/mp4', 'mp4', 'm4v'),
  ...defineFormat('audio', 'video/quicktime', 'mov'),
  ...defineFormat('audio', 'video/webm', 'webm', 'mkv'),
]);

/** A leading dot starts a name, not an extension. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const [, baseName = fileName, extension = ''] = /^(.+)\.((?=\d*[a-z])[a-z0-9]{1,8})$/i.exec(fileName) ?? [];
  return { baseName, extension: extension.toLowerCase() };
}

/** System pickers derive a type from the extension, so any narrower filter would hide misnamed files. */
export const ANY_MIME_TYPE = '*/*';
