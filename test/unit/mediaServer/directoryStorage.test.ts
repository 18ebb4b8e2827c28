import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../../media-server/src/config';
import { testMediaServer } from '../../support/mediaServerContract';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-media-'));
afterAll(() => rmSync(directory, { recursive: true }));

const [mediaDirectory, backupDirectory] = ['media', 'backup'].map((name) => path.join(directory, name));

testMediaServer({
  createStorage: async () => ({ MEDIA_DIRECTORY: mediaDirectory }),
  async copyStorage() {
    cpSync(mediaDirectory, backupDirectory, { recursive: true });
    return { MEDIA_DIRECTORY: backupDirectory };
  },
});

test('readConfig names a missing variable', () => {
  expect(() => readConfig({ MEDIA_DIRECTORY: directory })).toThrow('MEDIA_TOKEN_SECRET');
});
