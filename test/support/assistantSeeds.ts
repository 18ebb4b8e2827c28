import { type AssistantRequest, createId, type Scope } from '@cuemark/domain';
import { askAssistant } from '../../functions/src/features/assistant/askAssistant';
import { WorkspaceCache } from '../../functions/src/data/assistant/WorkspaceCache';
import { addSyncStamp, getScopeCollection } from '../../functions/src/data/common/records';
import { getServerContext } from './emulatorAdmin';

export function createAssistantRequest(
  question: string,
  fields: Partial<AssistantRequest> = {},
): AssistantRequest {
  return {
    question,
    questionId: createId(),
    scope: 'notes',
    orgId: null,
    focus: null,
    previousAnswerId: null,
    query: null,
    timeZone: 'UTC',
    ...fields,
  };
}

/** The handler of one function instance, with a cache of its own. */
export function createAssistantInstance(writer = null) {
  const context = getServerContext();
  const cache = new WorkspaceCache(context.firestore);
  return async ({ userId }: { userId: string }, question: string, fields?: Partial<AssistantRequest>) =>
    (await askAssistant({ ...context, cache, writer }, userId, createAssistantRequest(question, fields)))
      .answer;
}

export async function seedRecord<Row extends { id: string }>(
  scope: Scope,
  name: string,
  record: Row,
): Promise<Row> {
  await getScopeCollection(getServerContext().firestore, scope, name)
    .doc(record.id)
    .set(addSyncStamp(record));
  return record;
}
