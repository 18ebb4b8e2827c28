import {
  askAssistantContract,
  ASSISTANT_TIMEOUT_MS,
  clearAssistantHistoryContract,
  getPayingOrgId,
  getRecordPath,
  SECOND_MS,
} from '@cuemark/domain';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { runWithAllowance } from '../../data/ledgers/allowances';
import { createLanguageModel, readLanguageModelConfiguration } from '../../engines/languageModel';
import type { RemovalHook } from '../hooks';
import { askAssistant } from './askAssistant';
import { clearHistory, removeAnswersBySource } from '../../data/assistant/history';
import { WorkspaceCache } from '../../data/assistant/WorkspaceCache';

/** Covers the sources whose removal has no cleanup task. */
export function createAnswerRemovalHook({ firestore }: ServerContext): RemovalHook {
  return async ({ scope, collection, records }) => {
    if (collection !== 'followUps' && collection !== 'todos') return;
    await removeAnswersBySource(
      firestore,
      records.map(({ id }) => getRecordPath(scope, collection, String(id))),
    );
  };
}

export function createAssistantFunctions(context: ServerContext) {
  const cache = new WorkspaceCache(context.firestore);
  return {
    askAssistant: createCallable(
      askAssistantContract,
      (request, { userId, sendChunk }) => {
        const configuration = readLanguageModelConfiguration(process.env);
        const writer = configuration && {
          languageModel: createLanguageModel(configuration),
          onText: (text: string) => sendChunk({ text }),
        };
        return runWithAllowance(context, { userId, orgId: getPayingOrgId(request) }, 'question', () =>
          askAssistant({ ...context, cache, writer }, userId, request),
        );
      },
      {
        memory: '2GiB',
        secrets: [SECRETS.languageModelKey],
        timeoutSeconds: ASSISTANT_TIMEOUT_MS / SECOND_MS,
      },
    ),

    clearAssistantHistory: createCallable(clearAssistantHistoryContract, async (_input, { userId }) => {
      await clearHistory(context.firestore, userId);
      return null;
    }),
  };
}
