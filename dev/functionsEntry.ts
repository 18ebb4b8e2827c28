import { createFunctions } from '../functions/src/createFunctions';
import { SECRETS } from '../functions/src/data/common/environment';
import { createEmulatorContext } from './createEmulatorContext';
import { FakePurchaseVerifier } from './FakePurchaseVerifier';

const functions = createFunctions({
  context: createEmulatorContext(),
  purchaseVerifier: new FakePurchaseVerifier(),
  maxConcurrentTaskCount: 2,
});

// The emulator gives every function every secret; a deployment gives it only those that it declares.
const [, target] = Object.entries(functions).find(([name]) => name === process.env.FUNCTION_TARGET) ?? [];
const declaredSecrets = target?.__endpoint.secretEnvironmentVariables;
const declaredNames = Array.isArray(declaredSecrets) ? declaredSecrets.map(({ key }) => key) : [];
for (const name of Object.values(SECRETS)) {
  if (!declaredNames.includes(name)) delete process.env[name];
}

export = functions;
