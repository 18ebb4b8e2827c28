import { createId, type MediaFile, type Profile, PROFILE_ID } from '@cuemark/domain';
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

/** Undefined until the user has filled in the business card. */
export function getSender(profile: Profile | undefined): DocumentModel['sender'] {
  return profile?.businessCard.name ? profile.businessCard : undefined;
}

export function createDocumentSharing({ database, files, dependencies }: DocumentSharingContext) {
  const readSender = () => getSender(database.getTable('profiles').get(PROFILE_ID));

  /** The renderers are evaluated on first use, not at start-up. */
  async function renderDocument(model: DocumentModel, format: DocumentFormat): Promise<Uint8Array | string> {
    if (format === 'pdf') return (await import('./pdf/renderPdf')).renderPdf(model, dependencies.readFont);
    return format === 'word' ? (await import('./renderWord')).renderWord(model) : formatPlainText(model);
  }

  async function shareFile(title: string, { extension, mime }: FileType, path: string): Promise<void> {
    await dependencies.sharing.shareFile({
      uri: await files.getUri(path),
      mime,
      fileName: createFileName(title, extension),
    });
  }

  async function shareContent(
    title: string,
    fileType: FileType,
    content: Uint8Array | string,
  ): Promise<void> {
    const path = `${SHARED_DIRECTORY}/${createId()}.${fileType.extension}`;
    await files.writeFile(path, content);
    await shareFile(title, fileType, path);
  }

  return {
    shareFile,
    shareContent,
    /** The characters of `model` that its PDF would show as boxes. */
    async listMissingCharacters(model: DocumentModel): Promise<string[]> {
      const text = JSON.stringify({ sender: readSender(), ...model });
      return (await import('./pdf/loadFonts')).listMissingCharacters(text, dependencies.readFont);
    },
    /** Adds the user's business card unless `model` has the key `sender`. */
    async shareDocument(model: DocumentModel, format: DocumentFormat): Promise<void> {
      const content = await renderDocument({ sender: readSender(), ...model }, format);
      await shareContent(model.title, DOCUMENT_FILE_TYPES[format], content);
    },
    /** The receiving app can read a file after the share sheet closes, so this runs at the next launch. */
    removeSharedFiles: () => files.removePath(SHARED_DIRECTORY),
  };
}
