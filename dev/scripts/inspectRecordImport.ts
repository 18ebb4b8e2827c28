import { DEFAULT_STAGES, type FieldScope, type TemplateId } from '@cuemark/domain';
import {
  createSheet,
  findHeaderIndex,
  getRecordTarget,
  hasNameColumn,
  inferColumnMapping,
  planImport,
} from '../../src/recordFiles';
import type { LocalDatabase } from '../../src/storage';
import { findLongestTableIndex, readTables } from '../../src/tables';
import type { FileStore, PickedFile } from '../../src/types';

const WORKSPACE = {
  orgId: null,
  name: 'Personal',
  role: null,
  currency: 'USD',
  timeZone: 'UTC',
  poolReleaseDays: 30,
  stages: DEFAULT_STAGES,
};

export async function inspectRecordImport(
  { files, database }: { files: FileStore; database: LocalDatabase },
  file: PickedFile,
  scope: FieldScope,
  templateId: TemplateId,
) {
  const target = getRecordTarget(database, { ...WORKSPACE, userId: database.ownerId, templateId }, scope);
  const tables = await readTables(files, file);
  const table = tables[findLongestTableIndex(tables)];
  const sheet = table && (await createSheet(table, findHeaderIndex(table, target)));
  const mapping = sheet ? inferColumnMapping(sheet, target) : [];
  if (!sheet || !hasNameColumn(mapping)) throw new Error('No heading is recognised as the name');
  const { newRows, duplicateRows, rejectedRows, cellNotices } = await planImport(
    sheet,
    target,
    { mapping },
    0,
  );
  return {
    // Without the random ids, equal files print equal lines.
    records: newRows.map(({ record }) => ({ ...record, id: undefined })),
    notices: [...rejectedRows, ...duplicateRows, ...cellNotices].map(
      ({ rowNumber, reason }) => `Row ${rowNumber}: ${reason}`,
    ),
  };
}
