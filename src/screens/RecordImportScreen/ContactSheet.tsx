import { useCallback, useMemo, useState } from 'react';
import { formatCount } from '../../clients';
import { Button, Checkbox, PickerSheet, Stack } from '../../components';
import type { AddressBookContact } from '../../types';
import { compareNames } from '../../utils/compareText';
import { createRecordSearch } from '../../utils/createRecordSearch';
import { useStyles } from './RecordImportScreen.styles';

const contactSearch = createRecordSearch(({ name, company, phones, emails }: AddressBookContact) => [
  name,
  company,
  phones,
  emails,
]);

const getContactLabel = ({ name, company, phones, emails }: AddressBookContact) =>
  [...new Set([name, company, phones[0], emails[0]])].filter(Boolean).slice(0, 2).join(' · ');

interface ContactSheetProps {
  visible: boolean;
  contacts: readonly AddressBookContact[];
  onClose: () => void;
  onChoose: (contacts: AddressBookContact[]) => void;
}

export function ContactSheet({ contacts: allContacts, onChoose, ...sheetProps }: ContactSheetProps) {
  const styles = useStyles();
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const contacts = useMemo(
    () =>
      allContacts
        .filter(getContactLabel)
        .map((contact) => ({ name: getContactLabel(contact), contact }))
        .sort(compareNames)
        .map(({ contact }) => contact),
    [allContacts],
  );
  const findContacts = useCallback(
    (query: string) => contacts.filter(contactSearch.createPredicate(query)),
    [contacts],
  );
  const chosenContacts = contacts.filter(({ id }) => chosenIds.has(id));
  const isAllChosen = chosenContacts.length === contacts.length;

  function toggleContact(id: string) {
    const ids = new Set(chosenIds);
    if (!ids.delete(id)) ids.add(id);
    setChosenIds(ids);
  }

  return (
    <PickerSheet
      {...sheetProps}
      title="Choose contacts"
      searchLabel="Search contacts"
      emptyMessage="No contacts to show. Check in Settings which ones Cuemark may see."
      findItems={findContacts}
      renderItem={(contact) => (
        <Stack style={styles.contactRow}>
          <Checkbox
            label={getContactLabel(contact)}
            checked={chosenIds.has(contact.id)}
            onChange={() => toggleContact(contact.id)}
          />
        </Stack>
      )}
      footer={
        contacts.length > 0 && (
          <Stack gap="sm">
            <Button
              label={isAllChosen ? 'Select none' : 'Select all'}
              variant="tinted"
              onPress={() => setChosenIds(new Set(isAllChosen ? [] : contacts.map(({ id }) => id)))}
            />
            <Button
              label={
                chosenContacts.length > 0
                  ? `Continue with ${formatCount(chosenContacts.length, 'contact')}`
                  : 'Continue'
              }
              disabled={chosenContacts.length === 0}
              onPress={() => onChoose(chosenContacts)}
            />
          </Stack>
        )
      }
    />
  );
}
