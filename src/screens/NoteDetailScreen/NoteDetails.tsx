import { type Note, type Scenario, SCENARIO_LABELS, scenarioSchema } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Contact from 'lucide-react-native/icons/contact';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Shapes from 'lucide-react-native/icons/shapes';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { DEVICE_KIND_LABELS } from '../../bluetooth';
import {
  ActionSheet,
  ClientPickerSheet,
  IconButton,
  NoteProductsItem,
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
} from '../../components';
import { useNoteAuthorName } from '../../hooks/useMemberName';
import { useRecord } from '../../hooks/useRecords';
import { useServerCapabilities } from '../../hooks/useServerCapabilities';
import { useServices } from '../../hooks/useServices';
import { updateNote } from '../../notes';
import { NoteBackupGroup } from './NoteBackupGroup';
import { NotesLanguageItem } from './NotesLanguageItem';
import { TagSheet } from './TagSheet';
import { useMissingClientLabel } from './useMissingClientLabel';
import { WorkspaceItem } from './WorkspaceItem';

type SheetName = 'client' | 'tags' | 'scenario';

export function NoteDetails({ note, isEditable }: { note: Note; isEditable: boolean }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const { canWrite } = useServerCapabilities();
  const client = useRecord('clients', note.clientId);
  const authorName = useNoteAuthorName(note);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [saveScenario] = useAsyncAction((scenario: Scenario) => updateNote(database, note.id, { scenario }));
  const createSheetOpener = (name: SheetName) => (isEditable ? () => setVisibleSheet(name) : undefined);
  const closeSheet = () => setVisibleSheet(null);
  const missingClientLabel = useMissingClientLabel(note);

  return (
    <>
      <SettingsGroup title="Details">
        <SettingsItem
          title={note.clientId || !isEditable ? 'Client' : 'Link to a client'}
          icon={Contact}
          description={client?.name ?? missingClientLabel ?? (isEditable ? undefined : 'None')}
          onPress={createSheetOpener('client')}
          trailing={
            client && (
              <IconButton
                icon={ArrowUpRight}
                label={`Open ${client.name}`}
                color="accent"
                onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
              />
            )
          }
        />
        <NoteProductsItem note={note} />
        <SettingsItem
          title="Tags"
          icon={Tag}
          description={note.tags.join(', ') || 'None'}
          onPress={createSheetOpener('tags')}
        />
        <SettingsItem
          title="Type"
          icon={Shapes}
          description={SCENARIO_LABELS[note.scenario]}
          onPress={createSheetOpener('scenario')}
        />
        {isEditable && canWrite && note.status === 'processed' && <NotesLanguageItem note={note} />}
        {(note.source === 'card' || note.source === 'watch') && (
          <SettingsItem
            title="Recorded on"
            icon={note.source === 'card' ? CreditCard : Watch}
            description={note.deviceName ?? DEVICE_KIND_LABELS[note.source]}
          />
        )}
        <WorkspaceItem note={note} />
        {authorName && <SettingsItem title="Author" icon={User} description={authorName} />}
      </SettingsGroup>
      <NoteBackupGroup note={note} />
      <ClientPickerSheet note={note} visible={visibleSheet === 'client'} onClose={closeSheet} />
      <TagSheet note={note} visible={visibleSheet === 'tags'} onClose={closeSheet} />
      <ActionSheet
        title="Type of note"
        visible={visibleSheet === 'scenario'}
        onClose={closeSheet}
        actions={scenarioSchema.options.map((scenario) => ({
          label: SCENARIO_LABELS[scenario],
          selected: scenario === note.scenario,
          onPress: () => saveScenario(scenario),
        }))}
      />
    </>
  );
}
