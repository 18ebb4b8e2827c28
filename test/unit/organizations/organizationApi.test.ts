import { createCommonError, createOrganizationError } from '@cuemark/domain';
import { OrganizationApi } from '../../../src/organizations/OrganizationApi';

const LOST_REPLY = createCommonError('network_unavailable', 'The reply was lost');

function claimClient(call: jest.Mock) {
  const network = { getState: () => ({ isOnline: true }) };
  return new OrganizationApi({ functions: { call } }, network, {}).claimClient('acme', 'client');
}

test('a claim whose reply was lost succeeds', async () => {
  await expect(claimClient(jest.fn().mockRejectedValueOnce(LOST_REPLY))).resolves.toBeUndefined();
});

test.each([
  ['already_claimed', createOrganizationError('already_claimed', 'The client is not in the pool')],
  ['claim_unconfirmed', LOST_REPLY],
])('the repetition of a claim can end in %s', async (code, error) => {
  const call = jest.fn().mockRejectedValueOnce(LOST_REPLY).mockRejectedValue(error);
  await expect(claimClient(call)).rejects.toMatchObject({ code });
});
