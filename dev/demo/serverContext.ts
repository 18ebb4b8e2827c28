import type { ServerContext } from '../../functions/src/data/common/context';
import { createEmulatorContext } from '../createEmulatorContext';

let serverContext: ServerContext | undefined;

/** The functions' own context on the running emulators: for seeding, and for calling handlers directly. */
export function getServerContext(): ServerContext {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; run through npm test or npm run dev');
  }
  return (serverContext ??= createEmulatorContext());
}
