import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mediaUrlSchema } from '@cuemark/domain';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { connectTestUser } from '../support/emulatorClient';
import { createJobFixture } from '../support/jobFixture';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { readLedger } from '../support/processingSeeds';

test('audio that is damaged at the same length fails its job uncharged, and only the original replaces it', async () => {
  const { userId, server } = await connectTestUser();
  await grantPlan(userId);
  const [original, damaged] = [randomBytes(1000), randomBytes(1000)];
  const audio = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: original.length, chunkCount: 1 };
  const fixture = await createJobFixture({ ownerId: userId, audio, remoteUrl: null });
  const files = new MemoryFileStore();
  async function uploadFile(content: Buffer, isReplacement: boolean) {
    await files.writeFile('audio', content);
    const target = { collection: 'notes', recordId: fixture.note.id } as const;
    return createTusMediaStore(server, files).upload('audio', target, { isReplacement });
  }
  async function runJob() {
    await fixture.startJob();
    await fixture.drainQueue();
    return fixture.readJob();
  }

  const { mediaKey } = mediaUrlSchema.parse(await uploadFile(original, false));
  const storedPath = path.join(path.dirname(process.env.EMULATOR_LOG_FILE), 'media', mediaKey);
  writeFileSync(storedPath, damaged);
  expect(await runJob()).toMatchObject({ status: 'failed', failure: { code: 'damaged_upload' } });
  expect(await readLedger(userId)).toEqual(['purchase 600']);

  await uploadFile(randomBytes(1000), true);
  expect(readFileSync(storedPath).equals(damaged)).toBe(true);

  await uploadFile(original, true);
  expect(readFileSync(storedPath).equals(original)).toBe(true);
  expect(await runJob()).toMatchObject({ status: 'processed' });
});
