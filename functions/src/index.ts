import { setGlobalOptions } from 'firebase-functions/options';
import { createStoreVerifier } from './features/billing';
import { createServerContext } from './data/common/createServerContext';
import { createFunctions } from './createFunctions';

setGlobalOptions({ memory: '512MiB' });

// Firebase deploys each property of the module's exports under its key.
export = createFunctions({
  context: createServerContext(),
  purchaseVerifier: createStoreVerifier(),
  maxConcurrentTaskCount: 100,
});
