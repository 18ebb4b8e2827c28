import { createProfile, MAX_VOCABULARY_SIZE } from '@cuemark/domain';
import {
  commitWrites,
  createRulesEnvironment,
  isAllowed,
  type RulesEnvironment,
} from '../support/rulesEnvironment';

const TERM = { id: 'term', text: 'Okonkwo', soundsLike: null };

let environment: RulesEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocuments({
    'users/owner': createProfile('owner', 1),
    'organizations/acme': { id: 'acme', ownerId: 'admin' },
    'organizations/acme/memberships/admin': { role: 'admin' },
    'organizations/acme/memberships/owner': { role: 'member' },
  });
});
afterAll(() => environment.dispose());

test.each([
  ['owner', 'users/owner', MAX_VOCABULARY_SIZE, true],
  ['owner', 'users/owner', MAX_VOCABULARY_SIZE + 1, false],
  ['admin', 'users/owner', 1, false],
  [null, 'users/owner', 1, false],
  ['admin', 'organizations/acme', 1, false],
  ['owner', 'organizations/acme', 1, false],
])('%s writing to %s a vocabulary of %i terms is allowed: %s', async (userId, path, termCount, expected) => {
  const fields = { vocabulary: Array(termCount).fill(TERM), updatedAt: 2, lastWrites: [] };
  const request = commitWrites(environment.connect(userId), [{ path, kind: 'update', fields }]);
  expect(await isAllowed(request)).toBe(expected);
});
