import {
  type AssistantMessage,
  type AssistantScope,
  type AssistantSelection,
  getPayingOrgId,
} from '@cuemark/domain';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView } from 'react-native';
import { suggestFollowUps, suggestQuestions } from '../../assistant';
import { Card, Chip, Icon, ScrollContainer, Stack, Text, Thumbnail } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useRecordsBy } from '../../hooks/useRecords';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useStyles } from './AssistantScreen.styles';

const INTRODUCTIONS: Record<AssistantScope, { title: string; message: string }> = {
  notes: {
    title: 'Ask your notes',
    message: 'Answers come from your recordings, notes and documents. Tap a source to hear the moment.',
  },
  clients: {
    title: 'Ask about your clients',
    message: 'Answers come from client details, follow-ups and linked notes.',
  },
  products: {
    title: 'Ask about your products',
    message: 'Search by price, area or feature, or ask what their documents say.',
  },
  organization: {
    title: 'Ask your organisation',
    message:
      'Answers come from shared notes, products and the clients you work with. Private notes are never used.',
  },
};

interface SuggestionProps {
  selection: AssistantSelection;
  onAsk: (question: string) => void;
}

function useSuggestedQuestions(selection: AssistantSelection): string[] {
  const { templateId } = useWorkspaceById(selection.orgId);
  const clients = useRecordsBy('clients', 'orgId', selection.orgId);
  const products = useRecordsBy('products', 'orgId', selection.orgId);
  return suggestQuestions(selection, { templateId, clients, products });
}

/** The empty state. */
export function Introduction({ selection, onAsk }: SuggestionProps) {
  const styles = useStyles();
  const { hasAi } = useEntitlements(getPayingOrgId(selection));
  const questions = useSuggestedQuestions(selection);
  const { focus, scope } = selection;
  const { title, message } = focus
    ? { title: `Ask about this ${focus.kind}`, message: 'Every answer shows its source. Tap it to check.' }
    : INTRODUCTIONS[scope];
  return (
    <ScrollContainer contentStyle={styles.introduction}>
      <Stack gap="md" align="center">
        <Thumbnail icon={Sparkles} tone="accent" shape="circle" size={56} />
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {hasAi ? message : `${message} Included with AI Basic and AI Pro.`}
        </Text>
      </Stack>
      <Stack gap="sm">
        {questions.map((question) => (
          <Card key={question} onPress={() => onAsk(question)}>
            <Stack direction="row" align="center" gap="md">
              <Text style={styles.fill}>{question}</Text>
              <Icon icon={ArrowUpRight} size={18} color="accent" />
            </Stack>
          </Card>
        ))}
      </Stack>
    </ScrollContainer>
  );
}

export function SuggestionRow({
  selection,
  lastQuestion,
  lastAnswer,
  onAsk,
}: SuggestionProps & { lastQuestion?: string; lastAnswer?: AssistantMessage }) {
  const styles = useStyles();
  const questions = [
    ...suggestFollowUps(selection, lastAnswer),
    ...useSuggestedQuestions(selection).filter((question) => question !== lastQuestion),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestionRow}
      contentContainerStyle={styles.suggestionRowContent}
    >
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </ScrollView>
  );
}
