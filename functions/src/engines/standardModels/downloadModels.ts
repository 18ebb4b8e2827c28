import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sumBy } from '@cuemark/domain';
import { type DOWNLOAD_TIMING, downloadFile, getFileSize } from './downloadFile';
import type { StandardModel } from './manifest';
import { type DownloadProgress, formatMegabytes } from './progress';
import { getModelFilePath, type ModelSettings } from './settings';

/** Left free for the system and the emulators' data. */
const RESERVED_BYTES = 500_000_000;
const HASH_CHUNK_BYTES = 1024 * 1024;

interface DownloadOptions extends ModelSettings {
  onProgress: (progress: DownloadProgress) => void;
  timing?: typeof DOWNLOAD_TIMING;
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: HASH_CHUNK_BYTES }), hash);
  return hash.digest('hex');
}

/** The files that are absent, damaged or of another revision. */
async function listMissingFiles(
  models: readonly StandardModel[],
  { modelDirectory, mirrorUrl }: ModelSettings,
) {
  const files = models.flatMap((model) =>
    model.files.map((file) => {
      const filePath = getModelFilePath(modelDirectory, model, file);
      const url = `${mirrorUrl}/${model.repository}/resolve/${model.revision}/${file.name}`;
      return { ...file, url, filePath, outputPath: `${filePath}.${model.revision}.partial` };
    }),
  );
  const validityFlags = await Promise.all(
    files.map(
      async ({ filePath, sizeBytes, sha256 }) =>
        getFileSize(filePath) === sizeBytes && (await hashFile(filePath)) === sha256,
    ),
  );
  return files.filter((_, index) => !validityFlags[index]);
}

async function assertFreeSpace(modelDirectory: string, requiredBytes: number): Promise<void> {
  const { bavail: blockCount, bsize: blockSize } = await statfs(modelDirectory);
  if (blockCount * blockSize >= requiredBytes) return;
  throw new Error(
    `MODEL_DIRECTORY "${modelDirectory}" has ${formatMegabytes(blockCount * blockSize)} free, and the download needs ${formatMegabytes(requiredBytes)}`,
  );
}

/** Downloads what `modelDirectory` lacks of `models`. A file gets its final name only once its SHA-256 matches. */
export async function downloadModels(
  models: readonly StandardModel[],
  options: DownloadOptions,
): Promise<void> {
  const { modelDirectory, onProgress, timing } = options;
  const files = await listMissingFiles(models, options);
  if (files.length === 0) return;

  for (const { filePath } of files) await mkdir(path.dirname(filePath), { recursive: true });
  const totalBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
  const partialBytes = sumBy(files, ({ outputPath }) => getFileSize(outputPath));
  await assertFreeSpace(modelDirectory, totalBytes - partialBytes + RESERVED_BYTES);

  let completedBytes = 0;
  for (const file of files) {
    const fileName = path.relative(modelDirectory, file.filePath);
    await downloadFile(
      file,
      (byteCount) => onProgress({ fileName, receivedBytes: completedBytes + byteCount, totalBytes }),
      timing,
    );
    const actualSha256 = await hashFile(file.outputPath);
    if (actualSha256 !== file.sha256) {
      await rm(file.outputPath);
      throw new Error(
        `${file.url} has SHA-256 ${actualSha256}, expected ${file.sha256}. The file was discarded.`,
      );
    }
    await rename(file.outputPath, file.filePath);
    completedBytes += file.sizeBytes;
  }
}
