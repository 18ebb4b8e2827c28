import { statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { AppError, LOCAL_OWNER_ID, templateIdSchema } from '@cuemark/domain';
import { z } from 'zod';
import { openLocalDatabase } from '../../src/storage';
import { DiskFileStore } from './DiskFileStore';
import { inspectNoteImport } from './inspectNoteImport';
import { inspectRecordImport } from './inspectRecordImport';

const USAGE = 'Usage: npm run -s inspect-import -- --as note|client|product [--template ID] FILE...';

const optionsSchema = z.object({
  as: z.enum(['note', 'client', 'product']),
  template: templateIdSchema.default('general'),
});

/** Imports the file into an empty workspace, with the choices that the app infers. */
async function inspectFile(filePath: string, options: z.infer<typeof optionsSchema>): Promise<object> {
  const files = new DiskFileStore();
  const clock = { now: Date.now, getTimeZone: () => 'UTC' };
  const database = await openLocalDatabase({ files, ownerId: LOCAL_OWNER_ID, clock });
  try {
    const context = { files, database, dependencies: { clock } };
    const file = {
      uri: resolve(filePath),
      fileName: basename(filePath),
      mime: null,
      sizeBytes: statSync(filePath).size,
    };
    return await (options.as === 'note'
      ? inspectNoteImport(context, file)
      : inspectRecordImport(context, file, options.as, options.template));
  } catch (error) {
    process.exitCode = 1;
    return { error: error instanceof AppError ? error.userMessage : String(error) };
  } finally {
    await database.close();
    await files.removePath('');
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { as: { type: 'string' }, template: { type: 'string' } },
    allowPositionals: true,
  });
  const { data: options } = optionsSchema.safeParse(values);
  if (!options || filePaths.length === 0) throw new Error(USAGE);
  for (const filePath of filePaths) console.log(JSON.stringify(await inspectFile(filePath, options)));
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
