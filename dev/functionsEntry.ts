import { createServerContext } from '../functions/src/common/createServerContext';
import { createFunctions } from '../functions/src/createFunctions';
import { FakePurchaseVerifier } from './FakePurchaseVerifier';

export = createFunctions({
  context: createServerContext(),
  purchaseVerifier: new FakePurchaseVerifier(),
  maxConcurrentTaskCount: 2,
});
