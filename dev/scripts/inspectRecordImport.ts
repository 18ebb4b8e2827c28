import type { FieldScope, TemplateId } from '@cuemark/domain';
import { getCsvTarget, inferColumnMapping, parseCsvTable, planImport, readPickedCsv } from '../../src/csv';
import type { LocalDatabase } from '../../src/storage';
import type { FileStore, PickedFile } from '../../src/types';

export async function inspectRecordImport(
  { files, database }: { files: FileStore; database: LocalDatabase },
  file: PickedFile,
  scope: FieldScope,
  templateId: TemplateId,
) {
  const workspace = {
    userId: database.ownerId,
    orgId: null,
    name: 'Personal',
    role: null,
    templateId,
    currency: 'USD',
    timeZone: 'UTC',
    poolReleaseDays: 30,
  };
  const target = getCsvTarget(database, workspace, scope);
  const table = await parseCsvTable(await readPickedCsv(files, file), target.columns);
  return planImport(table, target, {
    mapping: inferColumnMapping(table.headings, target.columns),
    now: Date.now(),
  });
}
