import { type Client, type Note, TEMPLATES } from '@cuemark/domain';
import { findClientValues } from '@cuemark/domain/src/suggestions/findClientValues';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { canAddFollowUp, canEditRecord } from '../clients';
import { readKnownAreas } from '../products/readKnownAreas';
import { createSuggestions, getPendingSuggestions, type Suggestion } from '../suggestions';
import { getObjectId } from '../utils/getObjectId';
import { TimeSlicer } from '../utils/TimeSlicer';
import { useAiOutputs } from './useAiOutputs';
import { useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useServices } from './useServices';
import { useTranscript } from './useTranscript';
import { useWorkspaceById } from './useWorkspace';
import { useActiveFields } from './useWorkspaceRecords';

/** The suggestions from `note` that await a decision and that the user may apply to `client`. */
export function useSuggestions(note: Note, client: Client): Suggestion[] {
  const { id: noteId, createdAt, timeZone } = note;
  const { id: clientId, orgId } = client;
  const { database } = useServices();
  const workspace = useWorkspaceById(orgId);
  const fields = useActiveFields(workspace, 'client');
  const decisions = useRecordsBy('suggestionDecisions', 'clientId', clientId);
  const { today } = useRiskContext(workspace);
  const { segments } = useTranscript(note);
  const { outputs, isLoading } = useAiOutputs(note);
  const { usesAreas } = TEMPLATES[workspace.templateId];

  const inputIds = [segments, outputs, fields].map(getObjectId);
  const { data: suggestions = [] } = useQuery({
    queryKey: ['suggestions', noteId, createdAt, timeZone, clientId, orgId, usesAreas, inputIds],
    queryFn: async () => {
      // Read without a subscription, which would repeat the extraction after each change of any client.
      const products = database.getTable('products').findBy('orgId', orgId);
      const knownAreas = usesAreas ? readKnownAreas(database, orgId) : null;
      const summaryItems = outputs.find(({ kind }) => kind === 'summary')?.items ?? [];
      const productPrices = products.flatMap(({ price }) => (price ? Number(price) : []));
      const slicer = new TimeSlicer();
      const values = await findClientValues(
        { segments, recordedAt: createdAt, timeZone, fields, knownAreas, productPrices },
        () => slicer.yieldIfDue(),
      );
      return createSuggestions({ noteId, clientId, values, segments, summaryItems });
    },
    enabled: !isLoading && segments.length > 0,
    placeholderData: keepPreviousData,
  });

  // After the note is linked to another client, the previous result remains until the next one arrives.
  const clientSuggestions = suggestions.filter((suggestion) => suggestion.clientId === clientId);
  // Decisions are private, so a teammate would be offered the follow-up that the author has already logged.
  const canLogFollowUp = note.ownerId === workspace.userId && canAddFollowUp(workspace, client);
  return getPendingSuggestions(clientSuggestions, client, decisions, today).filter(({ fieldKey }) =>
    fieldKey === 'followUp' ? canLogFollowUp : canEditRecord(workspace, client),
  );
}
