import { View } from 'react-native';
import { getOptions } from '../../utils/getOptions';
import { type Feedback, SENTIMENT_LABELS } from '../../visits';
import { NoteTimestampChip } from '../AiItems';
import { DetailItem } from '../DetailItem';
import { PagedGroup } from '../PagedGroup';

interface FeedbackGroupsProps {
  feedback: readonly Feedback[];
  /** The caption of a quotation from this note. */
  describeNote: (noteId: string) => string;
}

/** What was liked and objected to, as quotations that play their moment. */
export function FeedbackGroups({ feedback, describeNote }: FeedbackGroupsProps) {
  return getOptions(SENTIMENT_LABELS).map(({ value, label }) => {
    const items = feedback
      .filter(({ sentiment }) => sentiment === value)
      .map((item, index) => ({ ...item, index }));
    return (
      items.length > 0 && (
        <View key={value} role="region" aria-label={label}>
          <PagedGroup
            title={label}
            items={items}
            renderItem={({ index, noteId, quote, startMs }) => (
              <DetailItem
                key={index}
                label={describeNote(noteId)}
                value={`“${quote}”`}
                trailing={<NoteTimestampChip noteId={noteId} startMs={startMs} />}
              />
            )}
          />
        </View>
      )
    );
  });
}
