import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { generateInventory } from '../../../dev/server/generateInventory';
import { applySnapshot, applyUpdate, EMPTY_INVENTORY } from '../../domain/inventory';
import { createInventoryCache } from '../cache/inventoryCache';

const SERVER_ID = 'http://nas:7912/api/v1';
const createInventory = (snapshot) => applySnapshot(EMPTY_INVENTORY, snapshot);
const original = { inventory: createInventory(generateInventory(200)), syncedAt: 1000 };
const replacement = { inventory: createInventory(generateInventory(150, 2)), syncedAt: 2000 };

async function createFilledCache() {
  const storage = createMemoryStorage({ settings: '{}' });
  const cache = createInventoryCache(storage);
  await cache.save(SERVER_ID, original);
  return { storage, cache };
}

const loadAfterRestart = (storage) => createInventoryCache(storage).load(SERVER_ID);
const findSpoolRowKey = (storage) =>
  [...storage.items.keys()].find((key) => key.startsWith('cache/spools'));

test('a saved inventory loads whole after a restart', async () => {
  const { storage } = await createFilledCache();
  expect(await loadAfterRestart(storage)).toEqual(original);
});

test('a second save replaces the first, removed records included', async () => {
  const { storage, cache } = await createFilledCache();
  await cache.save(SERVER_ID, replacement);
  expect(await loadAfterRestart(storage)).toEqual(replacement);
});

test('another server does not get the cache', async () => {
  const { cache } = await createFilledCache();
  expect(await cache.load('http://other/api/v1')).toBeNull();
});

test('one changed spool rewrites one row and the manifest', async () => {
  const { storage } = await createFilledCache();
  const cache = createInventoryCache(storage);
  const { inventory } = await cache.load(SERVER_ID);
  const spools = [{ ...inventory.spools.get(35).spool, usedWeightG: 1 }];
  storage.writtenKeys.length = 0;
  await cache.save(SERVER_ID, { inventory: applyUpdate(inventory, { spools }), syncedAt: 1000 });
  expect(storage.writtenKeys).toEqual(['cache/spools/3/2/0', 'cache/manifest']);
});

test('superseded rows are removed', async () => {
  const { storage, cache } = await createFilledCache();
  await cache.save(SERVER_ID, { inventory: EMPTY_INVENTORY, syncedAt: 2000 });
  expect([...storage.items.keys()]).toEqual(['settings', 'cache/manifest']);
});

test('no row exceeds 500 kB at 20,000 spools with the longest comments', async () => {
  const snapshot = generateInventory(20_000);
  const spools = snapshot.spools.map((spool) => ({ ...spool, comment: '€'.repeat(1024) }));
  const storage = createMemoryStorage();
  await createInventoryCache(storage).save(SERVER_ID, {
    inventory: createInventory({ ...snapshot, spools }),
    syncedAt: 1,
  });
  const rowSizes = [...storage.items.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(500_000);
});

test.each([0, 1, 40, 70])(
  'an app killed after %p row writes keeps the previous cache whole',
  async (writeCount) => {
    const { storage, cache } = await createFilledCache();
    storage.limitWrites(writeCount);
    storage.multiRemove = () => Promise.reject(new Error('The process has ended'));
    await expect(cache.save(SERVER_ID, replacement)).rejects.toThrow();
    expect(await loadAfterRestart(storage)).toEqual(original);
  },
);

test('a save that failed on a full disk is completed by the next one', async () => {
  const { storage, cache } = await createFilledCache();
  storage.limitWrites(10);
  await expect(cache.save(SERVER_ID, replacement)).rejects.toThrow('No space left');
  storage.limitWrites(Infinity);
  await cache.save(SERVER_ID, replacement);
  expect(await loadAfterRestart(storage)).toEqual(replacement);
});

test.each([
  ['a missing row', ({ items }, key) => items.delete(key)],
  ['a truncated row', ({ items }, key) => items.set(key, items.get(key).slice(0, -9))],
  ['a garbled row', ({ items }, key) => items.set(key, items.get(key).replace('{', '['))],
  ['a garbled manifest', ({ items }) => items.set('cache/manifest', '{"version":')],
  [
    'an unknown version',
    ({ items }) =>
      items.set(
        'cache/manifest',
        items.get('cache/manifest').replace('"version":1', '"version":99'),
      ),
  ],
])('a cache with %s is discarded', async (_name, damageStorage) => {
  const { storage } = await createFilledCache();
  damageStorage(storage, findSpoolRowKey(storage));
  expect(await loadAfterRestart(storage)).toBeNull();
});

test('clearing removes the cache and nothing else', async () => {
  const { storage, cache } = await createFilledCache();
  await cache.clear();
  expect([...storage.items.keys()]).toEqual(['settings']);
});
