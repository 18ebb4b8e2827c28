import { createWorkspaceSettings } from '../../src/clients';
import {
  createSheet,
  findHeaderIndex,
  inferColumnMapping,
  planImport,
  RecordImporter,
} from '../../src/recordFiles';
import { readTables } from '../../src/tables';
import { TEST_NOW, TEST_WORKSPACE } from './clientRecords';
import { createTestDatabase } from './createTestDatabase';
import { MemoryFileStore } from './MemoryFileStore';

export async function readTestTables(content: string | Uint8Array, files = new MemoryFileStore()) {
  await files.writeFile('picked', content);
  return readTables(files, {
    uri: await files.getUri('picked'),
    fileName: 'picked',
    mime: null,
    sizeBytes: 0,
  });
}

/** Runs the steps of the import screen on the real database. */
export async function createImportHarness(workspaceFields = {}, files = new MemoryFileStore()) {
  const workspace = { ...TEST_WORKSPACE, ...workspaceFields };
  const database = await createTestDatabase({ files, ownerId: workspace.userId });
  const pooledClients = [];
  const organizations = { readWholePool: async () => pooledClients };
  const importer = new RecordImporter(
    database,
    createWorkspaceSettings(database, Date, organizations),
    organizations,
  );

  async function planFile(content: string | Uint8Array, scope = 'client', { headerIndex, ...choices } = {}) {
    const target = await importer.readTarget(workspace, scope);
    const [table] = await readTestTables(content, files);
    const sheet = await createSheet(table, headerIndex ?? findHeaderIndex(table, target));
    const plan = await planImport(
      sheet,
      target,
      { mapping: inferColumnMapping(sheet, target), ...choices },
      TEST_NOW,
    );
    return {
      ...plan,
      records: plan.newRows.map(({ record }) => record),
      applyPlan: () => importer.applyPlan(target, plan, 'picked'),
    };
  }

  const importFile = async (...parameters) => (await planFile(...parameters)).applyPlan();
  return { database, files, workspace, pooledClients, importer, planFile, importFile };
}
