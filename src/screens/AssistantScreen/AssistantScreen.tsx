import { getPayingOrgId, isNearLimit } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AllowanceBanner, Banner, EmptyState, Screen } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useAllowanceStatus } from '../../hooks/useUsage';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { AssistantHeader } from './AssistantHeader';
import { Composer } from './Composer';
import { UnreadFilesBanner } from './UnreadFilesBanner';
import { MessageList } from './MessageList';
import { ScopeBar } from './ScopeBar';
import { Introduction, SuggestionRow } from './Suggestions';
import { useQuestionDraft } from './useQuestionDraft';
import { useSelection } from './useSelection';

export function AssistantScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { conversation } = useServices();
  const { messages, pendingQuestion } = useObservable(conversation.store, (state) => state);
  const { selection, setScope, clearFocus } = useSelection();
  const { draft, setDraft, failure, dismissFailure, sendQuestion, isSending } = useQuestionDraft(selection);
  const payingOrgId = getPayingOrgId(selection);
  const isAllowanceLow = isNearLimit(useAllowanceStatus('question', payingOrgId));
  const isOrganizationMissing = selection.scope === 'organization' && selection.orgId === null;
  const submitSuggestion = isOnline ? sendQuestion : (question: string) => setDraft(draft || question);

  function renderBanner() {
    if (!isOnline) return <Banner tone="warning" icon={WifiOff} title="The Assistant needs a connection." />;
    if (!failure) return null;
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

  const banner = renderBanner();
  const controls = (
    <>
      {!selection.focus && <ScopeBar scope={selection.scope} onChange={setScope} />}
      {!banner &&
        (isAllowanceLow ? (
          <AllowanceBanner kind="question" orgId={payingOrgId} />
        ) : (
          <UnreadFilesBanner selection={selection} />
        ))}
    </>
  );
  const hasConversation = (messages.length > 0 || pendingQuestion !== null) && !isOrganizationMissing;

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
    if (!hasConversation) return <Introduction selection={selection} onAsk={submitSuggestion} />;
    return (
      <MessageList messages={messages} pendingQuestion={pendingQuestion}>
        {isOnline && !isSending && (
          <SuggestionRow
            selection={selection}
            lastQuestion={messages.at(-2)?.text}
            lastAnswer={messages.at(-1)}
            onAsk={sendQuestion}
          />
        )}
        {controls}
      </MessageList>
    );
  }

  return (
    <Screen
      header={
        <AssistantHeader
          selection={selection}
          hasHistory={messages.length > 0}
          isSending={isSending}
          onChangeScope={setScope}
          onClearFocus={clearFocus}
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
      {!hasConversation && controls}
      {banner}
      {renderContent()}
    </Screen>
  );
}
