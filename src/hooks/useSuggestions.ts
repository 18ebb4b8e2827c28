import { type Client, type Note, TEMPLATES } from '@cuemark/domain';
import { useEffect, useMemo, useState } from 'react';
import { canAddFollowUp, canEditRecord } from '../clients';
import { readCorrectedTranscript } from '../notes';
import { getKnownAreas } from '../products';
import { extractSuggestions, getPendingSuggestions, type Suggestion } from '../suggestions';
import { runInBackground } from '../utils/logError';
import { useRecordsBy } from './useRecords';
import { useRiskContext } from './useRiskContext';
import { useServices } from './useServices';
import { useWorkspaceById } from './useWorkspace';
import { useActiveFields } from './useWorkspaceRecords';

/** The suggestions from `note` that await a decision and that the user may apply to `client`. */
export function useSuggestions(note: Note, client: Client): Suggestion[] {
  const { database, noteResults } = useServices();
  const workspace = useWorkspaceById(client.orgId);
  const fields = useActiveFields(workspace, 'client');
  const corrections = useRecordsBy('corrections', 'noteId', note.id);
  const decisions = useRecordsBy('suggestionDecisions', 'clientId', client.id);
  const { today } = useRiskContext(workspace);
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);

  useEffect(() => {
    let isCurrent = true;
    async function loadSuggestions() {
      const [segments, outputs] = await Promise.all([
        readCorrectedTranscript(database, noteResults, note),
        noteResults.readOutputs(note.id),
      ]);
      if (!isCurrent) return;
      const { orgId, templateId } = workspace;
      // Read once: a subscription would repeat the extraction after each change of any client.
      const knownAreas = TEMPLATES[templateId].usesAreas
        ? getKnownAreas(
            database.getTable('products').findBy('orgId', orgId),
            database.getTable('clients').findBy('orgId', orgId),
          )
        : null;
      const summaryItems = outputs.find(({ kind }) => kind === 'summary')?.items ?? [];
      setSuggestions(
        extractSuggestions({ note, clientId: client.id, segments, summaryItems, fields, knownAreas }),
      );
    }
    const refreshSuggestions = () => runInBackground('Extracting suggestions', loadSuggestions());
    refreshSuggestions();
    const unsubscribe = noteResults.subscribe((noteId) => noteId === note.id && refreshSuggestions());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, noteResults, note, corrections, client.id, workspace, fields]);

  return useMemo(
    () =>
      getPendingSuggestions(suggestions, client, decisions, today).filter(
        ({ clientId, fieldKey }) =>
          clientId === client.id &&
          (fieldKey === 'followUp' ? canAddFollowUp : canEditRecord)(workspace, client),
      ),
    [suggestions, client, decisions, today, workspace],
  );
}
