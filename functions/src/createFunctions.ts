import { createAccountFunctions } from './account';
import { createAuthFunctions } from './auth';
import type { ServerContext } from './common/context';
import { createMediaFunctions } from './media';
import { createSyncFunctions } from './sync';

export interface FunctionDependencies {
  context: ServerContext;
}

export function createFunctions({ context }: FunctionDependencies) {
  return {
    ...createAuthFunctions(context),
    ...createAccountFunctions(context),
    ...createMediaFunctions(context),
    ...createSyncFunctions(context),
  };
}
