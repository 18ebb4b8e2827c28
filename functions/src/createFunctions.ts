import { createAuthFunctions } from './auth';
import type { ServerContext } from './common/context';
import { createMediaFunctions } from './media';

export interface FunctionDependencies {
  context: ServerContext;
}

export function createFunctions({ context }: FunctionDependencies) {
  return {
    ...createAuthFunctions(context),
    ...createMediaFunctions(context),
  };
}
