import { readFileSync } from 'node:fs';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { SyncDevice } from '../../support/SyncDevice';

const CLIENT_MODULE = '../../../domain/src/clients/client';
const CLIENT_PATH = 'users/ana/clients/client';

/** The modules of a later release, whose clients have the field `addedField`. */
function loadLaterRelease() {
  jest.resetModules();
  jest.doMock(CLIENT_MODULE, () => {
    const { clientSchema, ...otherExports } = jest.requireActual(CLIENT_MODULE);
    const addedField = clientSchema.shape.company.default(null);
    return { ...otherExports, clientSchema: clientSchema.extend({ addedField }) };
  });
  return {
    ...jest.requireActual('@cuemark/domain'),
    ...jest.requireActual('../../support/SyncDevice'),
    ...jest.requireActual('../../../scripts/firestore/generateRules'),
  };
}

const laterRelease = loadLaterRelease();
const waitForSync = () => jest.advanceTimersByTimeAsync(20_000);
let server: MemorySyncServer;
let earlierDevice: SyncDevice;
let laterDevice: SyncDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new MemorySyncServer();
  earlierDevice = await SyncDevice.start('ana', server.connect('ana'));
  laterDevice = await laterRelease.SyncDevice.start('ana', server.connect('ana'));
  await earlierDevice.createRecord('clients', { id: 'client' });
  await waitForSync();
});

async function updateApp(device: SyncDevice): Promise<void> {
  Object.setPrototypeOf(device, laterRelease.SyncDevice.prototype);
  await device.restart();
}

test('a pulled record of an earlier release gets the default', () => {
  expect(server.dataByPath.get(CLIENT_PATH)).not.toHaveProperty('addedField');
  expect(laterDevice.getRecord('clients', 'client')).toHaveProperty('addedField', null);
});

test('an edit by an earlier release keeps the field that it lacks', async () => {
  await laterDevice.updateRecord('clients', 'client', { addedField: 'value' });
  await waitForSync();
  await earlierDevice.updateRecord('clients', 'client', { phone: '555-0134' });
  await waitForSync();
  expect(laterDevice.getRecord('clients', 'client')).toMatchObject({
    addedField: 'value',
    phone: '555-0134',
  });
  expect([...earlierDevice.getQueue(), ...laterDevice.getQueue()]).toEqual([]);
});

test.each([[{}], [{ phone: '555-0134' }]])(
  'an updated device with the queued edit %j reads the default, then downloads the value that it had stripped',
  async (changes) => {
    await laterDevice.updateRecord('clients', 'client', { addedField: 'value' });
    await waitForSync();
    earlierDevice.setOnline(false);
    await earlierDevice.updateRecord('clients', 'client', changes);
    await updateApp(earlierDevice);
    expect(earlierDevice.getRecord('clients', 'client')).toHaveProperty('addedField', null);

    earlierDevice.setOnline(true);
    await waitForSync();
    expect(earlierDevice.getRecord('clients', 'client')).toMatchObject({ addedField: 'value', ...changes });
    expect(server.dataByPath.get(CLIENT_PATH)).toMatchObject({ addedField: 'value', ...changes });
  },
);

test('a callable does not take the absence of a field for its default', () => {
  const records = earlierDevice.getRecords('clients');
  const input = laterRelease.createOrganizationClientsContract.input.parse({ orgId: 'acme', records });
  expect(input.records[0]).not.toHaveProperty('addedField');
});

test('the rules check a new field only when it is present', () => {
  expect(laterRelease.generateRules(readFileSync('firestore.rules', 'utf8'))).toContain(
    "(!('addedField' in data) || (data.addedField == null || isText(data.addedField, 200)))",
  );
});
