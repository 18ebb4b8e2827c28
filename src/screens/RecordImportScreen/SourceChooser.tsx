import type { FieldScope } from '@cuemark/domain';
import BookUser from 'lucide-react-native/icons/book-user';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import pluralize from 'pluralize';
import { useState } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../clients';
import {
  Banner,
  Button,
  ProgressBar,
  SettingsGroup,
  SettingsItem,
  Stack,
  Text,
  useAsyncAction,
  useFilePicker,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { ANY_MIME_TYPE } from '../../importing';
import { createContactTable, readTables } from '../../tables';
import type { AddressBookContact } from '../../types';
import { getErrorMessage } from '../../utils/getErrorMessage';
import type { Workspace } from '../../workspaces';
import { ContactSheet } from './ContactSheet';
import { shortenText } from './describeImport';
import type { ImportSource } from './types';
import { useProgress } from './useProgress';
import { useUndoImport } from './useUndoImport';

const INTRODUCTIONS = {
  client: 'Use a spreadsheet, or an export from Google Contacts, Outlook, HubSpot, Salesforce or Pipedrive.',
  product: 'Use a spreadsheet, or an export from Shopify or a listing site.',
};

interface SourceChooserProps {
  scope: FieldScope;
  workspace: Workspace;
  noun: string;
  onChoose: (source: ImportSource) => void;
}

export function SourceChooser({ scope, workspace, noun, onChoose }: SourceChooserProps) {
  const { files, recordImporter } = useServices();
  const { pickDocuments, readContacts } = useFilePicker();
  const { receipt } = useStore(recordImporter.store);
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);
  const [contacts, setContacts] = useState<AddressBookContact[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [progress, reportProgress] = useProgress();
  const [undoImport, isUndoing] = useUndoImport(noun, scope === 'client' && workspace.orgId !== null);

  const [chooseFile, isReadingFile] = useAsyncAction(async () => {
    const [file] = await pickDocuments({ mimeTypes: [ANY_MIME_TYPE], allowsMultiple: false });
    if (!file) return;
    setFailure(null);
    try {
      onChoose({ name: file.fileName, tables: await readTables(files, file, reportProgress) });
    } catch (error) {
      const message = getErrorMessage(error, 'Choose it again, or try another file.');
      setFailure({ title: `${shortenText(file.fileName)} couldn't be read`, message });
      reportProgress(0);
    }
  });
  const [chooseContacts, isReadingContacts] = useAsyncAction(async () => {
    const allContacts = await readContacts();
    setContacts(allContacts ?? []);
    setIsSheetVisible(allContacts !== null);
  });

  return (
    <>
      {failure && <Banner inset={false} tone="error" {...failure} />}
      <Stack gap="sm">
        <Text role="heading" variant="headline">
          Bring in your {pluralize(noun)}
        </Text>
        <Text color="textSecondary">{`${INTRODUCTIONS[scope]} You can check everything before it's saved.`}</Text>
      </Stack>
      <SettingsGroup
        footnote={`Import a newer file at any time: it updates the ${pluralize(noun)} you already have.`}
      >
        <SettingsItem
          icon={FileSpreadsheet}
          title="Choose a file"
          description={scope === 'client' ? 'Excel, CSV or contact cards (vCard)' : 'Excel or CSV'}
          busy={isReadingFile}
          onPress={chooseFile}
        />
        {scope === 'client' && (
          <SettingsItem
            icon={BookUser}
            title="Choose from contacts"
            description="People saved on this phone"
            busy={isReadingContacts}
            onPress={chooseContacts}
          />
        )}
      </SettingsGroup>
      {progress > 0 && <ProgressBar label="Reading the file" progress={progress} />}
      {receipt?.scope === scope && receipt.workspace.orgId === workspace.orgId && (
        <SettingsGroup title="Last import">
          <SettingsItem
            title={receipt.sourceName}
            description={`${formatCount(receipt.changes.length, noun)} added or updated`}
            trailing={
              <Button
                label="Undo"
                aria-label="Undo last import"
                variant="tinted"
                size="small"
                busy={isUndoing}
                onPress={undoImport}
              />
            }
          />
        </SettingsGroup>
      )}
      <ContactSheet
        visible={isSheetVisible}
        contacts={contacts}
        onClose={() => setIsSheetVisible(false)}
        onChoose={(chosenContacts) =>
          onChoose({ name: 'Contacts', tables: [createContactTable(chosenContacts)] })
        }
      />
    </>
  );
}
