import { getMembershipId, MINUTE_MS } from '@cuemark/domain';
import { act, renderHook } from '@testing-library/react-native';
import { useMemberName } from '../../../src/hooks/useMemberName';
import { ServicesContext } from '../../../src/hooks/useServices';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { SyncDevice } from '../../support/SyncDevice';

const runSync = () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

test('an unknown user is a former member only once the memberships have synced', async () => {
  jest.useFakeTimers();
  const server = new MemorySyncServer();
  const addMember = (userId: string, displayName: string) =>
    server.setDocument(`organizations/acme/memberships/${userId}`, {
      id: getMembershipId('acme', userId),
      userId,
      orgId: 'acme',
      unitId: 'root',
      role: 'member',
      displayName,
      email: '',
    });
  server.setDocument('users/ana/organizationLinks/acme', { id: 'acme', role: 'member', unitId: 'root' });
  addMember('ben', 'Ben');
  const device = await SyncDevice.start('ana', server.connect('ana'));
  const services = { database: device.database, sync: device.engine };
  const { result } = renderHook(() => [useMemberName('acme', 'ben'), useMemberName('acme', 'cy')], {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  expect(result.current).toEqual(['Team member', 'Team member']);
  await runSync();
  expect(result.current).toEqual(['Ben', 'Former member']);

  act(() => device.setOnline(false));
  expect(result.current).toEqual(['Ben', 'Former member']);
  addMember('cy', 'Cy');
  act(() => device.setOnline(true));
  expect(result.current).toEqual(['Ben', 'Team member']);
  await runSync();
  expect(result.current).toEqual(['Ben', 'Cy']);
  act(() => device.engine.stop());
});
