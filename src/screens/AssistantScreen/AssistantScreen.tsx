import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner, EmptyState, Header, Screen, useAsyncAction, useConfirm } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Composer } from './Composer';
import { LocalFilesBanner } from './LocalFilesBanner';
import { MessageList } from './MessageList';
import { ScopeBar } from './ScopeBar';
import { Introduction, SuggestionRow } from './Suggestions';
import { useQuestionDraft } from './useQuestionDraft';
import { useSelection } from './useSelection';

export function AssistantScreen() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { conversation } = useServices();
  const { messages, pendingQuestion } = useObservable(conversation.store, (state) => state);
  const { selection, setScope, clearFocus } = useSelection();
  const { draft, setDraft, failure, dismissFailure, sendQuestion, isSending } = useQuestionDraft(selection);
  const workspace = useWorkspaceById(selection.orgId);
  const isOrganizationMissing = selection.scope === 'organization' && selection.orgId === null;
  const submitSuggestion = isOnline ? sendQuestion : (question: string) => setDraft(draft || question);

  const [clearHistory, isClearing] = useAsyncAction(async () => {
    const message =
      'Your questions and answers are deleted from all your devices. Your notes, clients and products stay.';
    if (await confirm({ title: 'Clear the history?', message, confirmLabel: 'Clear', destructive: true }))
      await conversation.clearHistory();
  });
  const clearAction = {
    icon: Trash,
    label: 'Clear history',
    disabled: isSending || isClearing,
    onPress: clearHistory,
  };

  function renderBanner() {
    if (!isOnline) {
      return (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="You're offline"
          message="The Assistant needs a connection. You can read earlier answers, and your question stays here."
        />
      );
    }
    if (!failure) return <LocalFilesBanner selection={selection} />;
    const retryAction = { label: 'Try again', onPress: () => sendQuestion(failure.question) };
    return (
      <Banner
        tone="error"
        title="Your question wasn't answered"
        message={getErrorMessage(failure.error)}
        action={retryAction}
        onClose={dismissFailure}
      />
    );
  }

  function renderContent() {
    if (isOrganizationMissing) {
      return (
        <EmptyState
          icon={Building}
          title="You're not in an organisation"
          message="Create or join one to ask about your team's shared notes, clients and products."
          action={{ label: 'Create or join', onPress: () => navigation.navigate('Organizations') }}
        />
      );
    }
    if (messages.length === 0 && !pendingQuestion)
      return <Introduction selection={selection} onAsk={submitSuggestion} />;
    return (
      <>
        <MessageList messages={messages} pendingQuestion={pendingQuestion} />
        {isOnline && !isSending && draft === '' && (
          <SuggestionRow selection={selection} lastQuestion={messages.at(-2)?.text} onAsk={sendQuestion} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Assistant"
          caption={selection.scope === 'notes' ? undefined : workspace.name}
          actions={messages.length > 0 ? [clearAction] : []}
        />
      }
      footer={
        <Composer
          draft={draft}
          canSend={isOnline && !isSending && !isOrganizationMissing}
          onChangeDraft={setDraft}
          onSend={sendQuestion}
        />
      }
      footerPadded={false}
    >
      <ScopeBar selection={selection} onChangeScope={setScope} onClearFocus={clearFocus} />
      {renderBanner()}
      {renderContent()}
    </Screen>
  );
}
