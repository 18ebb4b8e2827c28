import { type AiOutputOf, OUTDATED_LABEL, type ResolvedOutput } from '@cuemark/domain';
import Copy from 'lucide-react-native/icons/copy';
import Quote from 'lucide-react-native/icons/quote';
import Share2 from 'lucide-react-native/icons/share-2';
import {
  AiSections,
  Banner,
  IconButton,
  MarkdownView,
  Stack,
  Text,
  useAsyncAction,
  useToast,
} from '../../components';
import { formatSkillText } from '../../exporting';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../utils/format';
import { useStyles } from './NoteSkillsScreen.styles';
import { SkillQuiz } from './SkillQuiz';
import { SkillTable } from './SkillTable';

function renderContent({ noteId, content, items }: AiOutputOf<'skill'>) {
  if (items.length === 0)
    return (
      <Text color="textSecondary">
        This recording has nothing for this prompt. Try the words that the speakers used.
      </Text>
    );
  switch (content.format) {
    case 'markdown':
      return <AiSections noteId={noteId} sections={content.sections} />;
    case 'list':
      if (content.entries.some(({ answer }) => answer))
        return <SkillQuiz noteId={noteId} questions={content.entries} />;
      return <AiSections noteId={noteId} sections={[{ heading: '', items: content.entries }]} />;
    case 'table':
      return (
        <>
          <SkillTable noteId={noteId} columns={content.columns} rows={content.rows} />
          {content.footnote ? <MarkdownView markdown={content.footnote} /> : null}
        </>
      );
  }
}

export function SkillResult({ output }: { output: Extract<ResolvedOutput, { kind: 'skill' }> }) {
  const styles = useStyles();
  const { system, sharing } = useServices().dependencies;
  const { showToast } = useToast();
  const { content } = output;
  const isExtractive = content.analyzer === 'extractive';
  const [copyResult] = useAsyncAction(() =>
    system.copyText(formatSkillText(content)).then(() => showToast('Copied')),
  );
  const [shareResult] = useAsyncAction(() => sharing.shareText(formatSkillText(content)));
  return (
    <>
      {output.isOutdated && (
        <Banner
          inset={false}
          tone="warning"
          title={OUTDATED_LABEL}
          message="The note has changed since this Skill was run."
        />
      )}
      {isExtractive && (
        <Banner
          inset={false}
          tone="neutral"
          icon={Quote}
          title="No language model wrote this"
          message="It is put together from the speakers' own words."
        />
      )}
      {renderContent(output)}
      {content.isTruncated && (
        <Banner
          inset={false}
          tone="warning"
          title="This result was cut short"
          message="Edit the Skill to ask for less, then run it again."
        />
      )}
      <Stack direction="row" gap="xs">
        <Text variant="caption" color="textTertiary" style={styles.lastRun}>
          {`Last run ${formatDateTime(output.createdAt)}${isExtractive ? '' : '\nWritten by AI, which can make mistakes'}`}
        </Text>
        {output.items.length > 0 && (
          <>
            <IconButton icon={Copy} label="Copy result" size={34} color="accent" onPress={copyResult} />
            <IconButton icon={Share2} label="Share result" size={34} color="accent" onPress={shareResult} />
          </>
        )}
      </Stack>
    </>
  );
}
