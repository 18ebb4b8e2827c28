import { openAccountDatabase } from '../../../src/account';
import type { SyncDevice } from '../../support/SyncDevice';
import { runSync, startDevices, stopDevices } from './syncFixture';

const getTitles = (device: SyncDevice) =>
  Object.fromEntries(device.getRecords('notes').map(({ id, title }) => [id, title]));
let device: SyncDevice;
let otherDevice: SyncDevice;

/** Moves every table into a snapshot that has no previous generation. */
async function compactDatabase() {
  for (const character of 'ab') {
    await device.database.runTransaction((transaction) => {
      for (let index = 0; index < 40; index++)
        transaction.setLocal({ name: 'padding' }, { id: `${index}`, text: character.repeat(10_000) });
    });
    await runSync();
  }
}

async function restartWithDamage(pathPattern: RegExp, damageText: (text: string) => string) {
  device.engine.stop();
  const files = (device.files = device.files.restart());
  const path = [...files.contentByPath.keys()].findLast((candidate) => pathPattern.test(candidate));
  await files.writeFile(path, damageText(await files.readText(path)));
  await (await openAccountDatabase({ files, ownerId: 'ana', clock: Date })).close();
  device.setOnline(true);
  await device.restart();
  await runSync();
  expect([getTitles(otherDevice), device.getQueue(), device.getConflicts()]).toEqual([
    getTitles(device),
    [],
    [],
  ]);
}

beforeEach(async () => {
  [, device, otherDevice] = await startDevices(2);
  for (const id of ['synced', 'edited']) await device.createRecord('notes', { id, title: '' });
  await runSync();
  device.setOnline(false);
  await device.updateRecord('notes', 'edited', { title: 'Edited' });
  await device.createRecord('notes', { id: 'unsynced', title: 'New' });
});
afterEach(stopDevices);

test('lost records are downloaded again, and their queue entries remove nothing', async () => {
  await compactDatabase();
  await restartWithDamage(/notes.*snapshot/, () => '');
  expect(getTitles(device)).toEqual({ synced: '', edited: '' });
});

test('unsynced changes are pushed although the queue is lost', async () => {
  await compactDatabase();
  await restartWithDamage(/syncQueue.*snapshot/, () => '');
  expect(getTitles(device)).toEqual({ synced: '', edited: 'Edited', unsynced: 'New' });
});

test('a record is pushed although the line with its queue entry is lost', async () => {
  await device.updateRecord('notes', 'unsynced', { title: 'Renamed' });
  await restartWithDamage(/journal/, (text) => text.replace('"New"', '\0'));
  expect(getTitles(device)).toEqual({ synced: '', edited: 'Edited', unsynced: 'Renamed' });
});

test("a note whose lines since Stop are zeroed takes the account's version", async () => {
  await device.createRecord('notes', { id: 'recorded', status: 'recording', durationMs: 0 });
  const { length: intactLength } = await device.files.readText('database/changes.1.journal');
  await device.updateRecord('notes', 'recorded', { status: 'local', durationMs: 5000, scenario: 'lecture' });
  device.setOnline(true);
  await runSync();
  const expectedNote = otherDevice.getRecord('notes', 'recorded');

  await restartWithDamage(/journal/, (text) => text.slice(0, intactLength).padEnd(text.length, '\0'));
  expect(expectedNote).toMatchObject({ durationMs: 5000 });
  expect(device.getRecord('notes', 'recorded')).toEqual(expectedNote);
});
