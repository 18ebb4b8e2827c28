import { TextExtraction } from '../../../src/assistant';

test("an organisation's file is not offered as an upload that shares nothing", async () => {
  const extraction = new TextExtraction({ mediaTransfers: { hasLocalFile: async () => true } });
  const privateFile = { id: 'private', orgId: null, remoteUrl: null, textStatus: 'none' };
  const organizationFile = { ...privateFile, id: 'shared', orgId: 'agency' };
  expect(await extraction.findLocalOnlyFiles([privateFile, organizationFile])).toEqual([privateFile]);
});
