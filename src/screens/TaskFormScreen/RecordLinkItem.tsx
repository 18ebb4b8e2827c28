import { type FieldScope, TEMPLATES } from '@cuemark/domain';
import Contact from 'lucide-react-native/icons/contact';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton, RecordPickerSheet, SettingsItem, TEMPLATE_ICONS } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';

interface RecordLinkItemProps {
  scope: FieldScope;
  workspace: Workspace;
  value: string | null;
  onChange: (recordId: string | null) => void;
}

export function RecordLinkItem({ scope, workspace, value, onChange }: RecordLinkItemProps) {
  const { templateId } = workspace;
  const record = useRecord(scope === 'client' ? 'clients' : 'products', value);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const noun = scope === 'client' ? 'client' : TEMPLATES[templateId].productNoun.singular;

  function selectRecord(recordId: string) {
    onChange(recordId);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingsItem
        title={capitalize(noun)}
        icon={scope === 'client' ? Contact : TEMPLATE_ICONS[templateId]}
        description={record?.name ?? 'None'}
        onPress={() => setIsSheetVisible(true)}
        trailing={
          record && (
            <IconButton
              icon={X}
              label={`Remove ${noun}`}
              color="textSecondary"
              onPress={() => onChange(null)}
            />
          )
        }
      />
      <RecordPickerSheet
        visible={isSheetVisible}
        scope={scope}
        workspace={workspace}
        selectedIds={[value]}
        onPress={selectRecord}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
