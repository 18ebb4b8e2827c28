import { createAccountFunctions } from './account';
import { createAnswerRemovalHook, createAssistantFunctions } from './assistant';
import { createAuthFunctions } from './auth';
import { createBillingFunctions, type PurchaseVerifier } from './billing';
import type { ServerContext } from './common/context';
import { createExtractionFunctions } from './extraction';
import { createMediaFunctions } from './media';
import {
  createAccountDeletionHook,
  createFollowUpRemovalHook,
  createOrganizationFunctions,
} from './organizations';
import { createProcessingFunctions } from './processing';
import { createSyncFunctions } from './sync';

interface FunctionDependencies {
  context: ServerContext;
  purchaseVerifier: PurchaseVerifier;
  /** Upper bound of processing tasks that run at once. */
  maxConcurrentTaskCount: number;
}

export function createFunctions({ context, purchaseVerifier, maxConcurrentTaskCount }: FunctionDependencies) {
  return {
    ...createAuthFunctions(context),
    ...createAccountFunctions(context, [createAccountDeletionHook(context)]),
    ...createMediaFunctions(context),
    ...createBillingFunctions(context, purchaseVerifier),
    ...createProcessingFunctions(context, maxConcurrentTaskCount),
    ...createSyncFunctions(context, [createFollowUpRemovalHook(context), createAnswerRemovalHook(context)]),
    ...createOrganizationFunctions(context),
    ...createExtractionFunctions(context),
    ...createAssistantFunctions(context),
  };
}
