import { type Client, type Product, TEMPLATES } from '@cuemark/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useCallback } from 'react';
import { searchClients } from '../../clients';
import { useClients, useProducts, useValueMask } from '../../hooks/useWorkspaceRecords';
import { formatProductFacts, queryProducts } from '../../products';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PickerSheet } from '../PickerSheet';
import { ProductThumbnail } from '../ProductThumbnail';
import { Thumbnail } from '../Thumbnail';

interface RecordPickerSheetProps {
  visible: boolean;
  scope: 'client' | 'product';
  workspace: Workspace;
  selectedIds: readonly (string | null)[];
  onPress: (recordId: string) => void;
  onClose: () => void;
  title?: string;
  /** Replaces the Done button. */
  footer?: ReactNode;
}

/** A searchable list of a workspace's clients or products. */
export function RecordPickerSheet({
  scope,
  workspace,
  selectedIds,
  onPress,
  ...sheetProps
}: RecordPickerSheetProps) {
  const clients = useClients(workspace.orgId);
  const products = useProducts(workspace.orgId);
  const maskValues = useValueMask(workspace);
  const findRecords = useCallback(
    (text: string): readonly (Client | Product)[] =>
      scope === 'client'
        ? searchClients(clients, text, maskValues)
        : queryProducts(products, { text, filter: 'all', sortOrder: 'name' }, maskValues),
    [scope, clients, products, maskValues],
  );
  const noun = scope === 'client' ? 'clients' : TEMPLATES[workspace.templateId].productNoun.plural;
  return (
    <PickerSheet
      title={capitalize(noun)}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
      {...sheetProps}
      searchLabel={`Search ${noun}`}
      emptyMessage={`No ${noun} yet. Add one first.`}
      findItems={findRecords}
      renderItem={(record) => (
        <ListRow
          title={record.name}
          subtitle={
            'needs' in record
              ? (record.company ?? record.phone ?? record.email)
              : formatProductFacts(record, workspace)
          }
          leading={
            'needs' in record ? (
              <Thumbnail name={record.name} shape="circle" size={40} />
            ) : (
              <ProductThumbnail product={record} />
            )
          }
          trailing={selectedIds.includes(record.id) && <Icon icon={Check} color="accent" />}
          selected={selectedIds.includes(record.id)}
          aria-label={selectedIds.includes(record.id) ? `${record.name}, selected` : undefined}
          onPress={() => onPress(record.id)}
        />
      )}
    />
  );
}
