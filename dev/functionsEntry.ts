import { createFunctions } from '../functions/src/createFunctions';
import { createEmulatorContext } from './createEmulatorContext';
import { FakePurchaseVerifier } from './FakePurchaseVerifier';

export = createFunctions({
  context: createEmulatorContext(),
  purchaseVerifier: new FakePurchaseVerifier(),
  maxConcurrentTaskCount: 2,
});
