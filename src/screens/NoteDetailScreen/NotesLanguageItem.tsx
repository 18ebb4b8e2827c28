import { getLanguageName, LANGUAGE_NAMES, type Note } from '@cuemark/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { SPOKEN_LANGUAGE_LABEL } from '../../analysis';
import { ActionSheet, SettingsItem, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { updateNote } from '../../notes';

const TITLE = 'Language of the notes';

const getLabel = (language: string | null) => (language ? getLanguageName(language) : SPOKEN_LANGUAGE_LABEL);

export function NotesLanguageItem({ note }: { note: Note }) {
  const { database } = useServices();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const [saveLanguage] = useAsyncAction((notesLanguage: string | null) =>
    updateNote(database, note.id, { notesLanguage }),
  );
  return (
    <>
      <SettingsItem
        title={TITLE}
        icon={Languages}
        description={getLabel(note.notesLanguage)}
        onPress={() => setSheetVisible(true)}
      />
      <ActionSheet
        title={TITLE}
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        actions={[null, ...Object.keys(LANGUAGE_NAMES)].map((language) => ({
          label: getLabel(language),
          selected: language === note.notesLanguage,
          onPress: () => saveLanguage(language),
        }))}
      />
    </>
  );
}
