import { getPrivateScope } from '@cuemark/domain';
import { TextExtraction } from '../../../src/assistant';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';

test("an organisation's file is not offered as an upload that shares nothing", async () => {
  const extraction = new TextExtraction({ mediaTransfers: { hasLocalFile: async () => true } });
  const privateFile = { id: 'private', orgId: null, remoteUrl: null, textStatus: 'none' };
  const organizationFile = { ...privateFile, id: 'shared', orgId: 'agency' };
  expect(await extraction.findUnreadFiles([privateFile, organizationFile])).toEqual([privateFile]);
});

test.each([
  { isExcludedFromBackup: false, expectedIds: ['local', 'uploaded'] },
  { isExcludedFromBackup: true, expectedIds: ['uploaded'] },
])(
  'a note with isExcludedFromBackup $isExcludedFromBackup has $expectedIds read, despite a failed upload',
  async ({ isExcludedFromBackup, expectedIds }) => {
    const scope = getPrivateScope('user');
    const database = await createTestDatabase({ ownerId: 'user' });
    await storePulledRecords(database, 'notes', [
      createSampleRecord('notes', scope, { id: 'note', isExcludedFromBackup }),
    ]);
    await storePulledRecords(
      database,
      'attachments',
      [
        { id: 'missing' },
        { id: 'local' },
        { id: 'uploaded', remoteUrl: 'media://uploaded' },
        { id: 'read', textStatus: 'extracted' },
      ].map((fields) =>
        createSampleRecord('attachments', scope, {
          noteId: 'note',
          remoteUrl: null,
          textStatus: 'none',
          ...fields,
        }),
      ),
    );
    const upload = jest.fn(
      async ({ recordId }) => recordId !== 'missing' || Promise.reject(new Error('ENOENT')),
    );
    const call = jest.fn();
    await new TextExtraction({ database, mediaTransfers: { upload }, functions: { call } }).includeNoteFiles(
      'note',
    );
    expect(call.mock.calls.map(([, { attachmentId }]) => attachmentId).sort()).toEqual(expectedIds);
    expect(upload).toHaveBeenCalledTimes(isExcludedFromBackup ? 0 : 2);
  },
);

test('a backed-up file uses a scan only if its note was processed or the user includes it', async () => {
  const scope = getPrivateScope('user');
  const database = await createTestDatabase({ ownerId: 'user' });
  const statuses = ['local', 'processed'];
  const remoteUrl = 'media://uploaded';
  const attachments = statuses.map((id) =>
    createSampleRecord('attachments', scope, { id, noteId: id, remoteUrl, textStatus: 'none' }),
  );
  await storePulledRecords(
    database,
    'notes',
    statuses.map((status) => createSampleRecord('notes', scope, { id: status, status, remoteUrl })),
  );
  const call = jest.fn();
  const getReadIds = () => call.mock.calls.map(([, { attachmentId }]) => attachmentId);
  const extraction = new TextExtraction({ database, functions: { call } });

  await extraction.waitForTexts(attachments);
  expect(getReadIds()).toEqual(['processed']);
  await extraction.includeFiles(await extraction.findUnreadFiles(attachments));
  expect(getReadIds()).toEqual(['processed', 'local']);
});
