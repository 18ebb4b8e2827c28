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

/** What the app and the server of release 1.0 wrote. Never regenerate or edit it. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/format1');

export const FORMAT_1_USER_ID = '51a31c28-ba82-4b63-8ead-3147e282bf67';

/** The schema of every collection that devices read. */
export const DOCUMENT_SCHEMAS = {
  ...COLLECTION_SCHEMAS,
  transcripts: transcriptPageSchema,
  aiOutputs: aiOutputSchema,
  attachmentTexts: attachmentTextSchema,
  assignments: assignmentSchema,
  accessChanges: accessChangeSchema,
  settings: invitationSchema,
};

/** The directory of an account that was killed offline, while recording, with changes queued. */
export function loadFormat1Account(): MemoryFileStore {
  const directory = join(FIXTURE_DIRECTORY, 'account');
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  return new MemoryFileStore(
    new Map(paths.map((path) => [relative(directory, path), new Uint8Array(readFileSync(path))])),
  );
}

/** That account's Firestore documents by path, with each timestamp in microseconds. */
export function loadFormat1Documents(): Record<string, Record<string, unknown>> {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'firestore.json'), 'utf8'));
}
