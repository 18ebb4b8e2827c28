import { MINUTE_MS } from '@cuemark/domain';
import { TEST_NOW } from '../../support/clientRecords';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { SyncDevice } from '../../support/SyncDevice';

const devices: SyncDevice[] = [];

export const runSync = () => jest.advanceTimersByTimeAsync(MINUTE_MS);

/** Starts devices of the user `ana` on fake timers. They read nothing from `server` before the first `runSync`. */
export async function startDevices(deviceCount: number) {
  jest.useFakeTimers({ now: TEST_NOW });
  jest.spyOn(console, 'warn').mockImplementation();
  const server = new MemorySyncServer();
  while (devices.length < deviceCount) devices.push(await SyncDevice.start('ana', server.connect('ana')));
  return [server, ...devices] as const;
}

export function stopDevices() {
  for (const { engine } of devices.splice(0)) engine.stop();
  jest.restoreAllMocks();
}
