import {
  addClientCommentsContract,
  addNoteCommentsContract,
  assignClientsContract,
  changeOrganizationContract,
  claimClientContract,
  countFollowUpsContract,
  createOrganizationClientsContract,
  createOrganizationContract,
  deletePooledClientsContract,
  findDuplicateHoldersContract,
  getInviteCodeContract,
  joinOrganizationContract,
  listContactedClientsContract,
  listDeletedClientsContract,
  listTeamFollowUpsContract,
  mergeClientsContract,
  moveNoteContract,
  restoreClientsContract,
  saveOrganizationFollowUpsContract,
} from '@cuemark/domain';
import { type Caller, createCallable } from '../callable';
import { WorkspaceCache } from '../../data/assistant/WorkspaceCache';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { changeOrganization } from './changeOrganization';
import { addComments } from './comments';
import { createOrganizationClients } from './createClients';
import { createDailyFunctions } from './dailyFunctions';
import { deletePooledClients, listDeletedClients, restoreClients } from './deletedClients';
import { findDuplicateHolders, mergeClients } from './duplicates';
import { createOrganization, joinOrganization } from './enrollment';
import { getInviteCode } from './invitations';
import { countFollowUps, listContactedClients } from './memberActivity';
import { moveNote } from './moveNote';
import { assignClients, claimClient } from './pool';
import { saveOrganizationFollowUps } from './saveFollowUps';
import { listTeamFollowUps } from './teamFollowUps';

export { createClientRemovalHook } from './clientActivity';
export { createCommentRemovalHook } from './comments';
export { createAccountDeletionHook } from './removeMember';

export function createOrganizationFunctions(context: ServerContext) {
  const cache = new WorkspaceCache(context.firestore);
  function bindHandler<Input, Output>(
    handleRequest: (context: ServerContext, userId: string, input: Input) => Output,
  ) {
    return (input: Input, { userId }: Caller) => handleRequest(context, userId, input);
  }

  return {
    createOrganization: createCallable(createOrganizationContract, (input, caller) =>
      createOrganization(context, caller, input),
    ),
    joinOrganization: createCallable(joinOrganizationContract, (input, caller) =>
      joinOrganization(context, caller, input),
    ),
    changeOrganization: createCallable(
      changeOrganizationContract,
      (input, { userId }) => changeOrganization(context, userId, input).then(() => null),
      { timeoutSeconds: 540, secrets: [SECRETS.mediaToken] },
    ),
    createOrganizationClients: createCallable(
      createOrganizationClientsContract,
      bindHandler(createOrganizationClients),
    ),
    saveOrganizationFollowUps: createCallable(
      saveOrganizationFollowUpsContract,
      bindHandler(saveOrganizationFollowUps),
    ),
    addClientComments: createCallable(addClientCommentsContract, (input, { userId }) =>
      addComments(context, userId, 'clientComments', input),
    ),
    addNoteComments: createCallable(addNoteCommentsContract, (input, { userId }) =>
      addComments(context, userId, 'noteComments', input),
    ),
    claimClient: createCallable(claimClientContract, bindHandler(claimClient)),
    assignClients: createCallable(assignClientsContract, bindHandler(assignClients)),
    deletePooledClients: createCallable(deletePooledClientsContract, bindHandler(deletePooledClients), {
      timeoutSeconds: 540,
    }),
    restoreClients: createCallable(restoreClientsContract, bindHandler(restoreClients), {
      timeoutSeconds: 540,
    }),
    listDeletedClients: createCallable(listDeletedClientsContract, bindHandler(listDeletedClients)),
    findDuplicateHolders: createCallable(
      findDuplicateHoldersContract,
      (input, { userId }) => findDuplicateHolders({ ...context, cache }, userId, input),
      { memory: '1GiB' },
    ),
    mergeClients: createCallable(mergeClientsContract, bindHandler(mergeClients)),
    getInviteCode: createCallable(getInviteCodeContract, bindHandler(getInviteCode)),
    moveNote: createCallable(moveNoteContract, bindHandler(moveNote)),
    countFollowUps: createCallable(countFollowUpsContract, bindHandler(countFollowUps)),
    listContactedClients: createCallable(listContactedClientsContract, bindHandler(listContactedClients)),
    listTeamFollowUps: createCallable(listTeamFollowUpsContract, bindHandler(listTeamFollowUps)),
    ...createDailyFunctions(context),
  };
}
