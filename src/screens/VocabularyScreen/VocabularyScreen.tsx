import { useState } from 'react';
import { Header, Screen, SearchField, Text } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types';
import { TermGroup } from './TermGroup';

const MIN_SEARCHABLE_TERM_COUNT = 12;

export function VocabularyScreen({ navigation }: ScreenProps<'Vocabulary'>) {
  const { vocabulary } = useProfile();
  const organizations = useRecords('organizations');
  const [query, setQuery] = useState('');
  const lists = [{ id: null, vocabulary }, ...organizations];
  const termCount = lists.flatMap((list) => list.vocabulary).length;

  return (
    <Screen scroll header={<Header title="Vocabulary" onBack={() => navigation.goBack()} />}>
      <Text color="textSecondary">
        New transcripts spell these names your way. You needn&apos;t add a note&apos;s client, their areas and
        matching products, your teammates or the names on its slides.
      </Text>
      {(termCount >= MIN_SEARCHABLE_TERM_COUNT || query !== '') && (
        <SearchField label="Search vocabulary" value={query} onChangeText={setQuery} />
      )}
      {lists.map((list) => (
        <TermGroup key={list.id ?? 'private'} orgId={list.id} vocabulary={list.vocabulary} query={query} />
      ))}
    </Screen>
  );
}
