import { createWorkspaceRecord, deriveId, type SuggestionDecision } from '@cuemark/domain';
import { getStoredClient, stageFollowUp } from '../clients';
import type { LocalDatabase } from '../storage';
import type { Workspace } from '../workspaces';
import type { Suggestion } from './extractSuggestions';
import { getSuggestedValues } from './suggestionChanges';

/** Links a follow-up to its private evidence without storing the note's id in the follow-up. */
export function getSuggestedFollowUpId(suggestionId: string): string {
  return deriveId('followUp', suggestionId);
}

/** Stores the decision privately and, when accepted, applies the value in the same write. Idempotent. */
export function decideSuggestion(
  database: LocalDatabase,
  workspace: Workspace,
  suggestion: Suggestion,
  decision: SuggestionDecision['decision'],
  now: number,
): Promise<void> {
  const { id, clientId, noteId, fieldKey, value } = suggestion;
  return database.runTransaction((transaction) => {
    if (database.getTable('suggestionDecisions').get(id)) return;
    const client = getStoredClient(database, clientId);
    transaction.create('suggestionDecisions', {
      ...createWorkspaceRecord(id, { userId: workspace.userId, orgId: null }, now),
      ...suggestion,
      decision,
    });
    if (decision === 'dismissed') return;
    if (fieldKey !== 'followUp')
      return transaction.update('clients', clientId, getSuggestedValues(client, suggestion));

    const note = database.getTable('notes').get(noteId);
    stageFollowUp(
      transaction,
      database,
      workspace,
      {
        id: getSuggestedFollowUpId(id),
        clientId,
        noteId,
        kind: note?.scenario === 'visit' ? 'visit' : 'other',
        outcome: 'replied',
        summary: String(value),
        at: Math.min(note?.createdAt ?? now, now),
        nextAt: null,
      },
      now,
    );
  });
}
