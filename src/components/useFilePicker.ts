import { useServices } from '../hooks/useServices';
import type { FilePicker, PickedFile, PickResult } from '../types';
import { useConfirm } from './ConfirmDialog';

type PickOptions<Name extends keyof FilePicker> = Parameters<FilePicker[Name]>[0];

/** Each function resolves to no files when the user cancels. A denied permission is explained first. */
export function useFilePicker() {
  const { addressBook, filePicker, system } = useServices().dependencies;
  const confirm = useConfirm();

  async function explainDenial(resourceName: string): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: `Allow access to your ${resourceName}`,
      message: `Cuemark uses your ${resourceName} only for what you choose to add. Turn on access in Settings, then try again.`,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await system.openSettings();
  }

  async function resolveFiles(
    pendingResult: Promise<PickResult>,
    resourceName: string,
  ): Promise<PickedFile[]> {
    const result = await pendingResult;
    if (result.kind === 'permission_denied') await explainDenial(resourceName);
    return result.kind === 'picked' ? result.files : [];
  }

  return {
    pickDocuments: (options: PickOptions<'pickDocuments'>) =>
      resolveFiles(filePicker.pickDocuments(options), 'files'),
    pickPhotos: (options: PickOptions<'pickPhotos'>) =>
      resolveFiles(filePicker.pickPhotos(options), 'photos'),
    capturePhoto: () => resolveFiles(filePicker.capturePhoto(), 'camera'),
    /** Null when the permission is denied. */
    readContacts: async () => {
      const contacts = await addressBook.readContacts();
      if (!contacts) await explainDenial('contacts');
      return contacts;
    },
  };
}
