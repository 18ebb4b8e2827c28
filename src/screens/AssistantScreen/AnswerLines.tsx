import type { AssistantMessage, Citation } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import Play from 'lucide-react-native/icons/play';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { Chip, Icon, Text, Thumbnail, TimestampChip, Touchable } from '../../components';
import { useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';
import { useStyles } from './AssistantScreen.styles';

const MAX_CHIP_LABEL_LENGTH = 26;
const ICON_BY_KIND = { note: NotebookText, client: User, product: Package, document: FileText };

function useOpenCitation(): (citation: Citation) => void {
  const { navigate } = useNavigation();
  return (citation) => {
    if (citation.kind === 'note')
      navigate('NoteDetail', { noteId: citation.noteId, startMs: citation.startMs ?? undefined });
    else if (citation.kind === 'client') navigate('ClientDetail', { clientId: citation.clientId });
    else if (citation.kind === 'product') navigate('ProductDetail', { productId: citation.productId });
    else
      navigate('Attachment', {
        attachmentId: citation.attachmentId,
        pageNumber: citation.pageNumber ?? undefined,
      });
  };
}

/** The position comes first, so that a long title cannot truncate it. */
function getChipProps(citation: Citation) {
  const { kind, label } = citation;
  const shortLabel =
    label.length > MAX_CHIP_LABEL_LENGTH ? `${truncateText(label, MAX_CHIP_LABEL_LENGTH).trimEnd()}…` : label;
  if (kind === 'note' && citation.startMs !== null) {
    const offset = formatOffset(citation.startMs);
    return {
      icon: Play,
      label: `${offset} · ${shortLabel}`,
      'aria-label': `Play from ${offset} · ${shortLabel}`,
    };
  }
  const prefix = kind === 'document' && citation.pageNumber ? `Page ${citation.pageNumber} · ` : '';
  return {
    icon: ICON_BY_KIND[kind],
    label: prefix + shortLabel,
    'aria-label': `Open ${prefix}${shortLabel}`,
  };
}

/** A sentence with its citations, or a row when the line has the form `record name: details`. */
function AnswerLine({ text, citations }: { text: string; citations: readonly Citation[] }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const openCitation = useOpenCitation();
  const [record] = citations;
  const hasOffset = record?.kind === 'note' && record.startMs !== null;

  if (record && citations.length === 1 && !hasOffset && text.startsWith(`${record.label}: `)) {
    return (
      <Touchable onPress={() => openCitation(record)} contentStyle={[styles.line, styles.recordRow]}>
        {!isLargeText &&
          (record.kind === 'client' ? (
            <Thumbnail name={record.label} shape="circle" size={36} />
          ) : (
            <Thumbnail icon={ICON_BY_KIND[record.kind]} shape="square" size={36} />
          ))}
        <View style={styles.fill}>
          <Text variant="contentTitle">{record.label}</Text>
          <Text variant="supporting" color="textSecondary">
            {text.slice(`${record.label}: `.length)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Touchable>
    );
  }
  return (
    <View style={styles.line}>
      <Text variant="prose" selectable>
        {text}
      </Text>
      <View style={citations.length > 0 && styles.citations}>
        {citations.map((citation, index) => (
          <Chip key={index} {...getChipProps(citation)} onPress={() => openCitation(citation)} />
        ))}
      </View>
    </View>
  );
}

/** The to-dos or decisions of a list are rows under their note's title, so that several fit on a screen. */
export function AnswerLines({ message: { text, citations, query } }: { message: AssistantMessage }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const openCitation = useOpenCitation();
  return text.split('\n').map((line, index) => {
    const lineCitations = citations.filter(({ lineIndex }) => lineIndex === index);
    const [citation] = lineCitations;
    if (!citation && citations.length > 0) {
      return (
        <Text key={index} variant="label" color="textSecondary" style={styles.line}>
          {line}
        </Text>
      );
    }
    if (!query || citation?.kind !== 'note' || citation.startMs === null)
      return <AnswerLine key={index} text={line} citations={lineCitations} />;

    const previous = citations.find(({ lineIndex }) => lineIndex === index - 1);
    const [statement, ...details] = query.entity === 'todo' ? line.split(' · ') : [line];
    return (
      <View key={index} style={styles.item}>
        {!(previous?.kind === 'note' && previous.noteId === citation.noteId) && (
          <Text variant="sectionHeading" color="textTertiary" numberOfLines={1} style={styles.itemHeading}>
            {citation.label}
          </Text>
        )}
        <View style={isLargeText ? styles.recordColumn : styles.recordRow}>
          <View style={!isLargeText && styles.fill}>
            <Text selectable>{statement}</Text>
            {details.length > 0 && (
              <Text variant="supporting" color="textSecondary">
                {details.join(' · ')}
              </Text>
            )}
          </View>
          <TimestampChip offsetMs={citation.startMs} onPress={() => openCitation(citation)} />
        </View>
      </View>
    );
  });
}
