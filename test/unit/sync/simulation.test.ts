import { MemorySyncServer } from '../../support/MemorySyncServer';
import { runSyncSimulation } from '../../support/syncSimulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);

test(
  `three devices converge without losing typed text in ${RUN_COUNT} seeded runs`,
  async () => {
    jest.useFakeTimers();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    for (let seed = 1; seed <= RUN_COUNT; seed++) {
      const server = new MemorySyncServer();
      server.setDocument('users/ana/organizationLinks/acme', { id: 'acme', role: 'member', unitId: 'root' });
      const connections = Array.from({ length: 3 }, () => server.connect('ana'));
      await runSyncSimulation({
        seed,
        userId: 'ana',
        connections,
        advanceTime: jest.advanceTimersByTimeAsync,
        moveNote: (noteId) => server.moveNote('ana', noteId, 'acme'),
      });
      warn.mockClear();
    }
  },
  RUN_COUNT * 10_000,
);
