import type { AssistantMessage } from '@cuemark/domain';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PendingQuestion } from '../../assistant';
import { Button, ReportSheet } from '../../components';
import { useStyles } from './AssistantScreen.styles';
import { AnswerMessage, PendingAnswer, QuestionMessage } from './Messages';

const PAGE_SIZE = 30;

interface MessageListProps extends PropsWithChildren {
  messages: readonly AssistantMessage[];
  pendingQuestion: PendingQuestion | null;
}

/** Scrolls to the latest question and no further, so that a long answer is read from its first line. */
export function MessageList({ messages, pendingQuestion, children }: MessageListProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const [latestLayout, setLatestLayout] = useState({ y: 0, height: 0 });
  // Sync can deliver the exchange before the call returns.
  const isPending = pendingQuestion !== null && !messages.some(({ id }) => id === pendingQuestion.questionId);
  const latestIndex = isPending
    ? messages.length
    : Math.max(0, messages.map(({ role }) => role).lastIndexOf('user'));
  const startIndex = Math.max(0, latestIndex - visibleCount);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: latestLayout.y, animated: false });
  }, [latestLayout]);

  function renderMessage(message: AssistantMessage) {
    const { id, role, text, at } = message;
    return role === 'user' ? (
      <QuestionMessage key={id} text={text} selection={message} at={at} />
    ) : (
      <AnswerMessage key={id} message={message} onReport={() => setReportedId(id)} />
    );
  }

  return (
    <ScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      {startIndex > 0 && (
        <Button
          variant="text"
          label="Show earlier messages"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {messages.slice(startIndex, latestIndex).map(renderMessage)}
      <View
        key={isPending ? pendingQuestion.questionId : messages[latestIndex]?.id}
        onLayout={({ nativeEvent: { layout } }) =>
          setLatestLayout((current) => (current.height === layout.height ? current : layout))
        }
      >
        {isPending && <QuestionMessage text={pendingQuestion.question} selection={pendingQuestion} />}
        {isPending && <PendingAnswer text={pendingQuestion.partialAnswer} />}
        {messages.slice(latestIndex).map(renderMessage)}
      </View>
      <View style={styles.listFooter}>{children}</View>
      <ReportSheet kind="answer" recordId={reportedId} onClose={() => setReportedId(null)} />
    </ScrollView>
  );
}
