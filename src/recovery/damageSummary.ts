import { COLLECTION_NAMES, type CollectionName } from '@cuemark/domain';
import pluralize from 'pluralize';
import { DAMAGE_REPORTS, type DamageReport, type LocalDatabase } from '../storage';
import { RECOVERED_NOTES } from './orphanedMedia';

const COLLECTION_LABELS: Partial<Record<CollectionName, string>> = {
  notes: 'notes',
  todos: 'to-dos',
  tasks: 'tasks and appointments',
  attachments: 'attachments',
  corrections: 'transcript corrections',
  outputEdits: 'edits of AI notes',
  clients: 'clients',
  followUps: 'follow-ups',
  clientComments: 'comments',
  noteComments: 'comments',
  products: 'products',
};

/** What can be missing, in the user's words. Local tables hold nothing that the user wrote. */
export function listPossibleLosses(reports: readonly DamageReport[]): string[] {
  const labels = COLLECTION_NAMES.filter((name) =>
    reports.some(({ incompleteTableNames }) => incompleteTableNames.includes(name)),
  ).map((name) => `Some ${COLLECTION_LABELS[name] ?? 'settings and other details'}`);
  const hasLostChanges = reports.some((report) => report.hasLostChanges);
  return [...(hasLostChanges ? ['Recent notes and changes'] : []), ...new Set(labels)];
}

/** Null when there is nothing to tell the user. */
export function summarizeRecovery(reports: readonly DamageReport[], recoveredNoteCount: number) {
  if (reports.length === 0 && recoveredNoteCount === 0) return null;
  const title = 'Cuemark repaired its data';
  if (listPossibleLosses(reports).length > 0)
    return { title, tone: 'warning', message: 'Some things may be missing.' } as const;
  const message =
    recoveredNoteCount > 0
      ? `It recovered ${pluralize('note', recoveredNoteCount, true)}.`
      : 'Nothing you wrote or recorded was lost.';
  return { title, tone: 'success', message } as const;
}

export function dismissRecovery(database: LocalDatabase): Promise<void> {
  return database.runTransaction((transaction) => {
    for (const table of [DAMAGE_REPORTS, RECOVERED_NOTES])
      for (const { id } of database.getLocalTable(table).getAll()) transaction.removeLocal(table, id);
  });
}
