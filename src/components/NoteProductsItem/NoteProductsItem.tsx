import { MAX_LINKED_PRODUCT_COUNT, type Note, TEMPLATES } from '@cuemark/domain';
import { useState } from 'react';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import { useNoteWorkspace } from '../../hooks/useWorkspace';
import { isOwnNote } from '../../notes';
import { capitalize } from '../../utils/capitalize';
import { toggleItem } from '../../utils/toggleItem';
import { linkProducts } from '../../visits';
import { RecordPickerSheet } from '../RecordPickerSheet';
import { SettingsItem } from '../SettingsItem';
import { TEMPLATE_ICONS } from '../templateIcons';
import { useAsyncAction } from '../useAsyncAction';

/** The row of a note's details that shows and edits its linked products. */
export function NoteProductsItem({ note }: { note: Note }) {
  const { database } = useServices();
  const reader = useDatabaseReader();
  const workspace = useNoteWorkspace(note);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [toggleProduct] = useAsyncAction((productId: string) =>
    linkProducts(database, note, toggleItem(note.productIds, productId, MAX_LINKED_PRODUCT_COUNT)),
  );
  const names = note.productIds.flatMap((id) => reader.getTable('products').get(id)?.name ?? []);
  return (
    <>
      <SettingsItem
        title={capitalize(TEMPLATES[workspace.templateId].productNoun.plural)}
        icon={TEMPLATE_ICONS[workspace.templateId]}
        description={names.join(', ') || 'None'}
        onPress={isOwnNote(database, note) ? () => setIsSheetVisible(true) : undefined}
      />
      <RecordPickerSheet
        visible={isSheetVisible}
        scope="product"
        workspace={workspace}
        selectedIds={note.productIds}
        onPress={toggleProduct}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
