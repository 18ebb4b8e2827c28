import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../../media-server/src/config';
import { testMediaServer } from '../../support/mediaServerContract';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-media-'));
afterAll(() => rmSync(directory, { recursive: true }));

testMediaServer(async () => ({ MEDIA_DIRECTORY: directory }));

test('readConfig names a missing variable', () => {
  expect(() => readConfig({ MEDIA_DIRECTORY: directory })).toThrow('MEDIA_TOKEN_SECRET');
});
