import { QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createQueryClient } from '../../../src/services/createQueryClient';
import { debounceQuery } from '../../../src/utils/queryOptions';

function createFixture(isOnline: boolean) {
  const session = createStore(() => ({ ownerId: 'first' }));
  const network = createStore(() => ({ isOnline, isCellular: false }));
  const queryClient = createQueryClient(session, network);
  queryClient.mount();
  function observeQuery(options) {
    const observer = new QueryObserver(queryClient, options);
    observer.subscribe(() => {});
    return observer;
  }
  return { session, network, queryClient, observeQuery };
}

beforeEach(() => jest.useFakeTimers());

test('runs a local read while offline', async () => {
  const observer = createFixture(false).observeQuery({ queryKey: ['file'], queryFn: async () => 'text' });
  await jest.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe('text');
});

test('repeats a failed download when the network monitor reports a connection', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { network, observeQuery } = createFixture(false);
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('uri');
  const observer = observeQuery({ queryKey: ['media'], queryFn, refetchOnReconnect: true });
  await jest.runAllTimersAsync();
  expect(observer.getCurrentResult().status).toBe('error');

  network.setState({ isOnline: true });
  await jest.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe('uri');
});

test("discards the previous account's results, and a mounted observer reads the next account's", async () => {
  const { session, queryClient, observeQuery } = createFixture(true);
  const options = {
    queryKey: ['file'],
    queryFn: async () => session.getState().ownerId,
    staleTime: Infinity,
  };
  const observer = observeQuery(options);
  await jest.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe('first');

  session.setState({ ownerId: 'second' });
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(observer.getOptimisticResult(queryClient.defaultQueryOptions(options)).data).toBeUndefined();
  observer.setOptions(options);
  await jest.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe('second');
});

test('debounceQuery reads only the key that is observed after delayMs', async () => {
  const readResult = jest.fn(async (text: string) => text);
  const createOptions = (text: string) => ({
    queryKey: [text],
    queryFn: debounceQuery(60, () => readResult(text)),
  });
  const observer = createFixture(true).observeQuery(createOptions('b'));
  await jest.advanceTimersByTimeAsync(30);
  observer.setOptions(createOptions('bu'));
  await jest.runAllTimersAsync();
  expect(readResult.mock.calls).toEqual([['bu']]);
});
