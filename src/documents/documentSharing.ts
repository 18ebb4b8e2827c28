import { createId, type MediaFile, PROFILE_ID } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { AppDependencies, FileStore } from '../types';
import { createFileName } from '../utils/createFileName';
import type { DocumentModel } from './documentModel';
import { formatPlainText } from './formatPlainText';

export type FileType = Pick<MediaFile, 'extension' | 'mime'>;

const SHARED_DIRECTORY = 'cache/sharedNotes';
const DOCUMENT_FILE_TYPES = {
  pdf: { extension: 'pdf', mime: 'application/pdf' },
  word: {
    extension: 'docx',
    mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  text: { extension: 'txt', mime: 'text/plain' },
} satisfies Record<string, FileType>;

export type DocumentFormat = keyof typeof DOCUMENT_FILE_TYPES;

interface DocumentSharingContext {
  database: LocalDatabase;
  files: FileStore;
  dependencies: Pick<AppDependencies, 'sharing' | 'readFont'>;
}

export type DocumentSharing = ReturnType<typeof createDocumentSharing>;

export function createDocumentSharing({ database, files, dependencies }: DocumentSharingContext) {
  /** Undefined until the user has filled in the business card. */
  function getSender(): DocumentModel['sender'] {
    const card = database.getTable('profiles').get(PROFILE_ID)?.businessCard;
    return card?.name ? card : undefined;
  }

  /** The renderers are evaluated on first use, not at start-up. */
  async function renderDocument(model: DocumentModel, format: DocumentFormat): Promise<Uint8Array | string> {
    if (format === 'pdf') return (await import('./pdf/renderPdf')).renderPdf(model, dependencies.readFont);
    return format === 'word' ? (await import('./renderWord')).renderWord(model) : formatPlainText(model);
  }

  /** Shares the temporary file that `writeFile` creates at the path that it is given. */
  async function shareNewFile(
    title: string,
    { extension, mime }: FileType,
    writeFile: (path: string) => Promise<void>,
  ) {
    const path = `${SHARED_DIRECTORY}/${createId()}.${extension}`;
    await writeFile(path);
    await dependencies.sharing.shareFile({
      uri: await files.getUri(path),
      mime,
      fileName: createFileName(title, extension),
    });
  }

  return {
    getSender,
    shareNewFile,
    /** Adds the user's business card unless `model` has the key `sender`. */
    async shareDocument(model: DocumentModel, format: DocumentFormat): Promise<void> {
      const content = await renderDocument({ sender: getSender(), ...model }, format);
      await shareNewFile(model.title, DOCUMENT_FILE_TYPES[format], (path) => files.writeFile(path, content));
    },
    /** The receiving app can read a file after the share sheet closes, so this runs at the next launch. */
    removeSharedFiles: () => files.removePath(SHARED_DIRECTORY),
  };
}
