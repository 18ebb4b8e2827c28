import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import {
  accessChangeSchema,
  aiOutputSchema,
  assignmentSchema,
  attachmentTextSchema,
  COLLECTION_SCHEMAS,
  invitationSchema,
  transcriptPageSchema,
} from '@cuemark/domain';
import { MemoryFileStore } from './MemoryFileStore';

/** What the app and the server of each release wrote. Never regenerate or edit a release's files. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/releases');

export const RELEASES = ['1.0', '1.1'];
export const RELEASE_USER_ID = '51a31c28-ba82-4b63-8ead-3147e282bf67';

/** The schema of every collection that devices read. */
export const DOCUMENT_SCHEMAS = {
  ...COLLECTION_SCHEMAS,
  transcripts: transcriptPageSchema,
  aiOutputs: aiOutputSchema,
  extendedAiOutputs: aiOutputSchema,
  attachmentTexts: attachmentTextSchema,
  assignments: assignmentSchema,
  accessChanges: accessChangeSchema,
  settings: invitationSchema,
};

/** The directory of an account that was killed offline, with changes queued. */
export function loadReleaseAccount(release: string): MemoryFileStore {
  const directory = join(FIXTURE_DIRECTORY, release, 'account');
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  return new MemoryFileStore(
    new Map(paths.map((path) => [relative(directory, path), new Uint8Array(readFileSync(path))])),
  );
}

const readJsonFile = (release: string, fileName: string) =>
  JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, release, fileName), 'utf8'));

/** That account's Firestore documents by path, with each timestamp in microseconds. */
export function loadReleaseDocuments(release: string): Record<string, Record<string, unknown>> {
  return readJsonFile(release, 'firestore.json');
}

/** The JSON Schemas of what `release` accepts, by name. Those equal to an earlier release's are omitted. */
export function loadReleaseSchemas(release: string): {
  documents: Record<string, object>;
  callables: Record<string, { input: object; output: object }>;
} {
  return readJsonFile(release, 'schemas.json');
}
