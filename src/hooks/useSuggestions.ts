import { type Client, type Note, TEMPLATES } from '@cuemark/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { canAddFollowUp, canEditRecord } from '../clients';
import { readKnownAreas } from '../products/readKnownAreas';
import {
  createSuggestions,
  getPendingSuggestions,
  resolveClientValues,
  type Suggestion,
} from '../suggestions';
import { getObjectId } from '../utils/getObjectId';
import { useAiOutputs } from './useAiOutputs';
import { useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useServerCapabilities } from './useServerCapabilities';
import { useServices } from './useServices';
import { useTranscript } from './useTranscript';
import { useWorkspaceById } from './useWorkspace';
import { useActiveFields } from './useWorkspaceRecords';

export interface PendingSuggestions {
  noteId: string;
  /** Those that await a decision and that the user may apply to the client. */
  suggestions: Suggestion[];
  /** Whether the server's language model has yet to read this transcript for these fields. */
  canGenerate: boolean;
}

export function useSuggestions(note: Note, client: Client): PendingSuggestions {
  const { id: noteId, createdAt, timeZone } = note;
  const { id: clientId, orgId } = client;
  const { database } = useServices();
  const workspace = useWorkspaceById(orgId);
  const fields = useActiveFields(workspace, 'client');
  const decisions = useRecordsBy('suggestionDecisions', 'clientId', clientId);
  const { today } = useRiskContext(workspace);
  const { segments } = useTranscript(note);
  const { outputs, isLoading } = useAiOutputs(note);
  const { canWrite } = useServerCapabilities();
  const { usesAreas } = TEMPLATES[workspace.templateId];

  const inputIds = [segments, outputs, fields].map(getObjectId);
  const { data } = useQuery({
    queryKey: ['suggestions', noteId, createdAt, timeZone, clientId, orgId, usesAreas, inputIds],
    queryFn: async () => {
      // Read without a subscription, which would repeat the extraction after each change of any client.
      const products = database.getTable('products').findBy('orgId', orgId);
      const knownAreas = usesAreas ? readKnownAreas(database, orgId) : null;
      const summaryItems = outputs.find(({ kind }) => kind === 'summary')?.items ?? [];
      const productPrices = products.flatMap(({ price }) => (price ? Number(price) : []));
      const { values, isModelCurrent } = await resolveClientValues(
        { segments, recordedAt: createdAt, timeZone, fields, knownAreas, productPrices },
        outputs.find((output) => output.kind === 'clientFields'),
      );
      return {
        suggestions: createSuggestions({ noteId, clientId, values, segments, summaryItems }),
        isModelCurrent,
      };
    },
    enabled: !isLoading && segments.length > 0,
    placeholderData: keepPreviousData,
  });

  // After the note is linked to another client, the previous result remains until the next one arrives.
  const clientSuggestions = data?.suggestions.filter((suggestion) => suggestion.clientId === clientId) ?? [];
  const isOwnNote = note.ownerId === workspace.userId;
  const canEditClient = canEditRecord(workspace, client);
  // Decisions are private, so a teammate would be offered the follow-up that the author has already logged.
  const canLogFollowUp = isOwnNote && canAddFollowUp(workspace, client);
  return {
    noteId,
    suggestions: getPendingSuggestions(clientSuggestions, client, decisions, today).filter(({ fieldKey }) =>
      fieldKey === 'followUp' ? canLogFollowUp : canEditClient,
    ),
    canGenerate:
      canWrite && isOwnNote && canEditClient && note.status === 'processed' && data?.isModelCurrent === false,
  };
}
