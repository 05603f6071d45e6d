import { createTestRepository, startTestServer } from '../../../dev/testing/httpFixtures';
import { createInventoryStore, selectIsOffline } from '../inventoryStore';
import { trackRepository } from '../trackedRepository';

const USAGE = { value: 120, unit: 'g' };

async function createSyncedStore() {
  const server = await startTestServer();
  const httpRepository = createTestRepository(server.url);
  const store = createInventoryStore(httpRepository, null);
  await store.getState().sync();
  const getRemainingWeight = () => store.getState().inventory.spools.get(1).spool.remainingWeightG;
  return { server, store, repository: trackRepository(httpRepository, store), getRemainingWeight };
}

/** Holds back the response to the next GET of `path`. Resolves once the server has computed it. */
async function holdResponse(server, path, sendRequest) {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  server.injectFault({ method: 'GET', path }, { kind: 'hold', release });
  server.requests.length = 0;
  const request = sendRequest();
  while (!server.requests.some((logged) => path.test(logged.path.split('?')[0]))) {
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
  return () => {
    releaseResponse();
    return request;
  };
}

test('a slow sync does not overwrite a newer write', async () => {
  const { server, store, repository, getRemainingWeight } = await createSyncedStore();
  const finishSync = await holdResponse(server, /^\/spool$/, store.getState().sync);
  await repository.consumeFilament(1, USAGE);
  await finishSync();
  expect(getRemainingWeight()).toBe(880);
});

test('a slow sync does not bring back a deleted spool', async () => {
  const { server, store, repository } = await createSyncedStore();
  const finishSync = await holdResponse(server, /^\/spool$/, store.getState().sync);
  await repository.deleteSpool(1);
  await finishSync();
  expect(store.getState().inventory.spools.size).toBe(0);
});

test('a slow refetch does not overwrite a newer write', async () => {
  const { server, repository, getRemainingWeight } = await createSyncedStore();
  const finishRefetch = await holdResponse(server, /^\/spool\/1$/, () => repository.getSpool(1));
  await repository.consumeFilament(1, USAGE);
  await finishRefetch();
  expect(getRemainingWeight()).toBe(880);
});

test('a sync requested during another runs after it', async () => {
  const { server, store, getRemainingWeight } = await createSyncedStore();
  const finishSync = await holdResponse(server, /^\/spool$/, store.getState().sync);
  server.request('PUT', '/spool/1/use', { use_weight: 30 });
  store.getState().sync();
  await finishSync();
  expect(getRemainingWeight()).toBe(970);
});

test('a failed sync keeps the previous inventory', async () => {
  const { server, store } = await createSyncedStore();
  const { inventory } = store.getState();
  server.request('PUT', '/spool/1/use', { use_weight: 30 });
  server.injectFault({ path: /^\/vendor$/ }, { kind: 'respond', status: 500, body: 'Error' });
  await store.getState().sync();
  expect(store.getState()).toMatchObject({ inventory, error: { code: 'server' } });
});

test('a failed request means offline until a request succeeds', async () => {
  const { server, store, repository } = await createSyncedStore();
  server.injectFault({}, { kind: 'drop', afterApplying: false });
  await expect(repository.getSpool(1)).rejects.toMatchObject({ code: 'unreachable' });
  expect(selectIsOffline(store.getState())).toBe(true);
  await repository.getSpool(1);
  expect(selectIsOffline(store.getState())).toBe(false);
});

test.each([
  [59_000, false],
  [61_000, true],
])('syncIfStale on data %p ms old starts a sync: %p', async (ageMs, expected) => {
  const { store } = await createSyncedStore();
  store.setState({ syncedAt: Date.now() - ageMs });
  store.getState().syncIfStale();
  expect(store.getState().isSyncing).toBe(expected);
  await store.getState().sync();
});
