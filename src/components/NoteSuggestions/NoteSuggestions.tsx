import type { Client, Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { useState } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useSuggestions } from '../../hooks/useSuggestions';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { MinorEmptyState } from '../EmptyState';
import { SuggestionList } from '../SuggestionList';

function SuggestionReview({ note, client }: { note: Note; client: Client }) {
  const navigation = useNavigation();
  const pending = useSuggestions(note, client);
  const { suggestions, canGenerate } = pending;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openClient() {
    setIsSheetVisible(false);
    navigation.navigate('ClientDetail', { clientId: client.id });
  }

  return (
    <>
      {suggestions.length > 0 && (
        <Banner
          icon={Sparkles}
          title={`${pluralize('suggestion', suggestions.length, true)} for ${client.name}`}
          action={{ label: 'Review', onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <BottomSheet
        visible={isSheetVisible}
        title={`Suggestions for ${client.name}`}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Open client" variant="outlined" onPress={openClient} />}
      >
        {suggestions.length > 0 || canGenerate ? (
          <SuggestionList {...pending} client={client} />
        ) : (
          <MinorEmptyState icon={CircleCheck} message="You've reviewed every suggestion from this note." />
        )}
      </BottomSheet>
    </>
  );
}

/** A banner that opens the note's pending suggestions for its client. Renders nothing when there are none. */
export function NoteSuggestions({ note }: { note: Note }) {
  const client = useRecord('clients', note.clientId);
  return client && note.transcriptVersion > 0 ? (
    <SuggestionReview key={note.id} note={note} client={client} />
  ) : null;
}
