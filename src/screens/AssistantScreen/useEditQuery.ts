import type { AssistantMessage, RecordQuery } from '@cuemark/domain';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../hooks/useServices';

/** Returns a function that replaces `answer` with the result of its changed query. */
export function useEditQuery(answer: AssistantMessage, query: RecordQuery) {
  const { conversation } = useServices();
  return async (change: Partial<RecordQuery> = {}) => {
    const { text } = await conversation.editQuery(answer, { ...query, ...change });
    AccessibilityInfo.announceForAccessibility(text);
  };
}
