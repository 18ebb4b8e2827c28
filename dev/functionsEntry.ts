import { createServerContext } from '../functions/src/common/createServerContext';
import { createFunctions } from '../functions/src/createFunctions';
import { EMULATOR_APP_OPTIONS } from './emulatorAppOptions';
import { FakePurchaseVerifier } from './FakePurchaseVerifier';

export = createFunctions({
  context: createServerContext(EMULATOR_APP_OPTIONS),
  purchaseVerifier: new FakePurchaseVerifier(),
  maxConcurrentTaskCount: 2,
});
