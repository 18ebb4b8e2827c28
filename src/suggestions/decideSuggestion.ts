import {
  type Client,
  createWorkspaceRecord,
  deriveId,
  type FollowUp,
  getNextFollowUpDate,
  type SuggestionDecision,
} from '@cuemark/domain';
import { type FollowUpDraft, getStoredClient, stageFollowUp } from '../clients';
import type { DatabaseReader, LocalDatabase } from '../storage';
import type { Workspace } from '../workspaces';
import type { Suggestion } from './createSuggestions';
import { getSuggestedValues, overwritesValue } from './suggestionChanges';

/** Links a follow-up to its private evidence without storing the note's id in the follow-up. */
function getSuggestedFollowUpId(suggestionId: string): string {
  return deriveId('followUp', suggestionId);
}

/** A private merge copies a follow-up under another id, so its note and text identify it too. */
export function isFollowUpEvidence(decision: SuggestionDecision, followUp: FollowUp): boolean {
  return (
    decision.fieldKey === 'followUp' &&
    (getSuggestedFollowUpId(decision.id) === followUp.id ||
      (decision.noteId === followUp.noteId && decision.value === followUp.summary))
  );
}

function createFollowUpDraft(
  database: DatabaseReader,
  client: Client,
  suggestion: Suggestion,
  now: number,
): FollowUpDraft {
  const { id, clientId, noteId, value } = suggestion;
  const note = database.getTable('notes').get(noteId);
  // A conversation completes the follow-up that was due, but not the one that it arranged for later that day.
  const hasArrangedDate = database
    .getTable('suggestionDecisions')
    .findBy('clientId', clientId)
    .some(
      (decision) =>
        decision.noteId === noteId &&
        decision.fieldKey === 'nextFollowUpAt' &&
        decision.value === client.nextFollowUpAt,
    );
  return {
    id: getSuggestedFollowUpId(id),
    clientId,
    noteId,
    kind: note?.scenario === 'visit' ? 'visit' : 'other',
    outcome: 'replied',
    summary: String(value),
    at: Math.min(note?.createdAt ?? now, now),
    nextAt: hasArrangedDate ? client.nextFollowUpAt : null,
  };
}

/** Stores the decision privately and, when accepted, applies the value in the same write. Idempotent. */
export function decideSuggestion(
  database: LocalDatabase,
  workspace: Workspace,
  suggestion: Suggestion,
  decision: SuggestionDecision['decision'],
  now: number,
): Promise<void> {
  const { id, clientId, fieldKey } = suggestion;
  return database.runTransaction((transaction) => {
    if (database.getTable('suggestionDecisions').get(id)) return;
    const client = getStoredClient(database, clientId);
    transaction.create('suggestionDecisions', {
      ...createWorkspaceRecord(id, { userId: workspace.userId, orgId: null }, now),
      ...suggestion,
      decision,
    });
    if (decision === 'dismissed') return;
    if (fieldKey === 'followUp')
      stageFollowUp(
        transaction,
        database,
        workspace,
        createFollowUpDraft(database, client, suggestion, now),
        now,
      );
    else transaction.update('clients', clientId, getSuggestedValues(client, suggestion));
  });
}

/** Whether accepting leaves every value of `client` as it is. Logging a follow-up clears a date that was due. */
export function isAddition(
  database: DatabaseReader,
  { timeZone }: Workspace,
  client: Client,
  suggestion: Suggestion,
  now: number,
): boolean {
  if (suggestion.fieldKey !== 'followUp') return !overwritesValue(client, suggestion);
  const draft = createFollowUpDraft(database, client, suggestion, now);
  return getNextFollowUpDate(client, { ...draft, createdAt: now }, timeZone) === client.nextFollowUpAt;
}

/** Accepts each suggestion that, when its turn comes, replaces and removes nothing. */
export async function acceptAdditions(
  database: LocalDatabase,
  workspace: Workspace,
  suggestions: readonly Suggestion[],
  now: number,
): Promise<void> {
  for (const suggestion of suggestions) {
    if (isAddition(database, workspace, getStoredClient(database, suggestion.clientId), suggestion, now))
      await decideSuggestion(database, workspace, suggestion, 'accepted', now);
  }
}
