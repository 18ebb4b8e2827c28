import type { Note, RestoredResults } from '@cuemark/domain';
import type { LocalTableDefinition } from './localDatabase';

export const getResultsDirectory = (noteId: string) => `results/${noteId}`;

export type ResultVersions = Pick<Note, 'id' | 'transcriptVersion' | 'outputsVersion'>;

/** The versions of each note's result files on this device. */
export const RESULT_VERSIONS: LocalTableDefinition<ResultVersions> = { name: 'noteResultVersions' };

export type PendingResults = { id: string } & Pick<RestoredResults, 'suggestedTitle'>;

/** The notes whose results came from an export and have not reached the server. */
export const PENDING_RESULTS: LocalTableDefinition<PendingResults> = { name: 'restoredResults' };
