import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt } from 'firebase-functions/params';
import { createStoreVerifier } from './features/billing';
import { createServerContext } from './data/common/createServerContext';
import { createFunctions } from './createFunctions';

setGlobalOptions({ memory: '512MiB' });

// Firebase deploys each property of the module's exports under its key.
export = createFunctions({
  context: createServerContext(),
  purchaseVerifier: createStoreVerifier(),
  maxConcurrentTaskCount: 100,
  // A parameter, because the Firebase CLI reads function options before it loads `.env`.
  processingMemory: defineInt('PROCESSING_MEMORY_MIB', { default: 2048 }),
});
