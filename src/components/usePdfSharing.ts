import type { DocumentModel } from '../documents';
import { useServices } from '../hooks/useServices';
import { useConfirm } from './ConfirmDialog';

const MAX_QUOTED_CHARACTER_COUNT = 8;

/** Returns a function that shares a PDF. It asks first when a character that the screen shows has no glyph there. */
export function usePdfSharing(): (model: DocumentModel) => Promise<void> {
  const { documentSharing } = useServices();
  const confirm = useConfirm();
  return async (model) => {
    const missingCharacters = await documentSharing.listMissingCharacters(model);
    const isAccepted =
      missingCharacters.length === 0 ||
      (await confirm({
        title: "Some characters won't show",
        message: `The PDF will have boxes instead of ${missingCharacters.slice(0, MAX_QUOTED_CHARACTER_COUNT).join(' ')}`,
        confirmLabel: 'Share anyway',
      }));
    if (isAccepted) await documentSharing.shareDocument(model, 'pdf');
  };
}
