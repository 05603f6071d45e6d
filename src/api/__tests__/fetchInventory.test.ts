import {
  buildInventory,
  createTestRepository,
  startTestServer,
} from '../../../dev/testing/httpFixtures';
import { buildFilament, buildSpool } from '../../../dev/testing/recordBuilders';

const SPOOL_LIST = { path: /^\/spool$/ };

function startServerWithSpools(spoolCount) {
  const spools = Array.from({ length: spoolCount }, (_, index) => buildSpool({ id: index + 1 }));
  return startTestServer({ inventory: buildInventory({ spools }) });
}

function listRequestedOffsets(server) {
  return server.requests
    .filter(({ path }) => path.startsWith('/spool?'))
    .map(({ path }) => Number(new URL(path, server.url).searchParams.get('offset')));
}

function createListReply(body, headers) {
  return { kind: 'respond', status: 200, body, headers };
}

describe('fetchInventory', () => {
  it('loads pages of 500 and reports progress after each', async () => {
    const server = await startServerWithSpools(1001);
    const progress = [];

    const { spools } = await createTestRepository(server.url).fetchInventory((update) =>
      progress.push([update.loadedCount, update.totalCount, update.records.spools.length]),
    );

    expect(spools).toHaveLength(1001);
    expect(progress).toEqual([
      [500, 1001, 500],
      [1000, 1001, 1000],
      [1001, 1001, 1001],
    ]);
  });

  it('pages the filaments', async () => {
    const filaments = Array.from({ length: 501 }, (_, index) => buildFilament({ id: index + 1 }));
    const server = await startTestServer({ inventory: buildInventory({ filaments }) });

    expect((await createTestRepository(server.url).fetchInventory()).filaments).toHaveLength(501);
  });

  it('continues after a full page when the total count header is missing', async () => {
    const server = await startServerWithSpools(501);
    const allSpools = server.request('GET', '/spool').body;
    server.injectFault(SPOOL_LIST, createListReply(allSpools.slice(0, 500)));
    server.injectFault(SPOOL_LIST, createListReply(allSpools.slice(500)));

    expect((await createTestRepository(server.url).fetchInventory()).spools).toHaveLength(501);
  });

  it('restarts when a spool is deleted between pages', async () => {
    const server = await startServerWithSpools(502);
    const onProgress = jest.fn().mockImplementationOnce(() => server.request('DELETE', '/spool/1'));

    const { spools } = await createTestRepository(server.url).fetchInventory(onProgress);

    expect(listRequestedOffsets(server)).toEqual([0, 500, 0, 500]);
    expect([spools.length, spools[0].id, spools[499].id]).toEqual([501, 2, 501]);
  });

  it('fails after three attempts when the total keeps changing', async () => {
    const server = await startServerWithSpools(501);

    const result = createTestRepository(server.url).fetchInventory(() =>
      server.request('POST', '/spool', { filament_id: 1 }),
    );

    await expect(result).rejects.toMatchObject({ code: 'server' });
    expect(listRequestedOffsets(server)).toEqual([0, 500, 0, 500, 0, 500]);
  });

  it('rejects after the first page when the total exceeds 20,000', async () => {
    const server = await startTestServer();
    const page = server.request('GET', '/spool').body;
    server.injectFault(SPOOL_LIST, createListReply(page, { 'x-total-count': '20001' }));

    const result = createTestRepository(server.url).fetchInventory();

    await expect(result).rejects.toMatchObject({ code: 'tooManySpools' });
    expect(server.requests).toHaveLength(1);
  });

  it('skips and counts unreadable records', async () => {
    const server = await startTestServer();
    const [spool] = server.request('GET', '/spool').body;
    const page = [spool, { ...spool, id: 2, used_weight: 'much' }, { id: 3 }, null];
    server.injectFault(SPOOL_LIST, createListReply(page, { 'x-total-count': '4' }));

    const { spools, metadata } = await createTestRepository(server.url).fetchInventory();

    expect([spools.map(({ id }) => id), metadata.skippedRecordCount]).toEqual([[1], 3]);
  });

  it('includes a referenced filament and vendor that their lists lack', async () => {
    const server = await startTestServer();
    server.injectFault({ path: /^\/(filament|vendor)$/, count: 2 }, createListReply([]));

    const { filaments, vendors } = await createTestRepository(server.url).fetchInventory();

    expect([filaments[0].id, vendors[0].id]).toEqual([1, 1]);
  });

  it.each([404, 501])('tolerates status %i from the optional endpoints', async (status) => {
    const server = await startTestServer();
    const match = { path: /^\/(field|setting|location)/, count: Infinity };
    server.injectFault(match, { kind: 'respond', status, body: { detail: 'Not Found' } });

    const { metadata } = await createTestRepository(server.url).fetchInventory();

    expect(metadata).toEqual({
      locations: [],
      extraFields: { spool: [], filament: [], vendor: [] },
      currency: null,
      skippedRecordCount: 0,
    });
  });

  it('fails when the connection drops on an optional endpoint', async () => {
    const server = await startTestServer();
    server.injectFault({ path: /^\/field/ }, { kind: 'drop', afterApplying: false });

    const result = createTestRepository(server.url).fetchInventory();

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  });
});
