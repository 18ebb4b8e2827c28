import type { AiOutputOf } from '@cuemark/domain';
import Quote from 'lucide-react-native/icons/quote';
import { AiSections, Banner, Text } from '../../components';
import { formatDateTime } from '../../utils/format';
import { SkillTable } from './SkillTable';

function renderContent({ noteId, content, items }: AiOutputOf<'skill'>) {
  if (items.length === 0)
    return (
      <Text color="textSecondary">
        Nothing was found for this prompt. Try the words that the speakers used.
      </Text>
    );
  switch (content.format) {
    case 'markdown':
      return <AiSections noteId={noteId} sections={content.sections} />;
    case 'list':
      return <AiSections noteId={noteId} sections={[{ heading: '', items: content.entries }]} />;
    case 'table':
      return <SkillTable noteId={noteId} columns={content.columns} rows={content.rows} />;
  }
}

export function SkillResult({ output }: { output: AiOutputOf<'skill'> }) {
  return (
    <>
      {output.content.analyzer === 'extractive' && (
        <Banner
          inset={false}
          tone="neutral"
          icon={Quote}
          title="No language model wrote this"
          message="These are the passages of the recording that match the prompt."
        />
      )}
      {renderContent(output)}
      <Text variant="caption" color="textTertiary">{`Last run ${formatDateTime(output.createdAt)}`}</Text>
    </>
  );
}
