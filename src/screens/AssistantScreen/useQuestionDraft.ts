import { type AssistantSelection, getPayingOrgId, questionSchema } from '@cuemark/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAsyncAction } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';

/** A question that could not be sent returns to the field, unless the user has typed another since. */
export function useQuestionDraft(selection: AssistantSelection) {
  const requireEntitlement = useEntitlementGate();
  const [draft, setDraft] = useState('');
  const [failure, setFailure] = useState<{ question: string; error: unknown } | null>(null);

  const [sendQuestion, isSending] = useAsyncAction(async (text: string) => {
    const question = questionSchema.safeParse(text).data;
    const services =
      question && (await requireEntitlement({ feature: 'ai', orgId: getPayingOrgId(selection) }));
    if (!services) return;
    setFailure(null);
    setDraft((currentDraft) => (currentDraft.trim() === question ? '' : currentDraft));
    try {
      const answer = await services.conversation.askQuestion(question, selection);
      AccessibilityInfo.announceForAccessibility(answer.text);
    } catch (error) {
      setFailure({ question, error });
      setDraft((currentDraft) => currentDraft || question);
    }
  });
  return { draft, setDraft, failure, dismissFailure: () => setFailure(null), sendQuestion, isSending };
}
