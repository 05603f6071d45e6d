import { buildSpoolFields, buildVendorFields } from '../../../dev/testing/fieldBuilders';
import { nodeFetch } from '../../../dev/testing/nodeFetch';
import { getSpoolFields } from '../../domain/editableFields';
import { deleteFilament } from '../filaments';
import { moveSpools } from '../locations';
import { createSpools, deleteSpool, editSpool } from '../spools';
import { createVendor } from '../vendors';
import { startFixture } from './serverFixture';

/** A repository that runs `onWrite(writeNumber)` before each write, counted from 1. */
function createObservedRepository({ createRepository }, onWrite) {
  let writeCount = 0;
  return createRepository({
    fetchFunction(url, init) {
      if (init.method.toUpperCase() !== 'GET') onWrite(++writeCount);
      return nodeFetch(url, init);
    },
  });
}

function createRepositoryFailingAt(fixture, failingWriteNumber, fault) {
  return createObservedRepository(fixture, (writeNumber) => {
    if (writeNumber === failingWriteNumber) fixture.server.injectFault({}, fault);
  });
}

const UNAUTHORIZED = { kind: 'respond', status: 401, body: 'Unauthorized' };

test('a batch that is refused part-way returns the spools created so far', async () => {
  const fixture = await startFixture();
  const repository = createRepositoryFailingAt(fixture, 3, UNAUTHORIZED);
  expect(await createSpools(repository, buildSpoolFields(), 5)).toMatchObject({
    kind: 'incomplete',
    records: [{ id: 2 }, { id: 3 }],
    error: { code: 'unauthorized' },
    pendingAttempt: null,
  });
});

test('a batch does not mistake an earlier spool for one that was lost', async () => {
  const fixture = await startFixture();
  const repository = createRepositoryFailingAt(fixture, 2, { kind: 'drop', afterApplying: false });
  const first = await createSpools(repository, buildSpoolFields(), 3);
  expect(first).toMatchObject({ kind: 'incomplete', records: [{ id: 2 }] });
  await createSpools(repository, buildSpoolFields(), 2, first.pendingAttempt);
  expect(fixture.read('/spool')).toHaveLength(4);
});

test('a record that someone else created meanwhile does not confirm a create', async () => {
  const fixture = await startFixture();
  fixture.server.injectFault({ method: 'POST' }, { kind: 'drop', afterApplying: false });
  const repository = createObservedRepository(fixture, () =>
    fixture.server.request('POST', '/vendor', { name: 'Other' }),
  );
  expect((await createVendor(repository, buildVendorFields())).kind).toBe('unconfirmed');
});

test('a resend with changed fields updates the record of the first attempt', async () => {
  const { repository, read, createDisconnectingRepository } = await startFixture();
  const first = await createVendor(
    createDisconnectingRepository(),
    buildVendorFields({ name: 'Apx' }),
  );
  await createVendor(repository, buildVendorFields({ name: 'Apex' }), first.pendingAttempt);
  expect(read('/vendor').map(({ name }) => name)).toEqual(['Acme', 'Unused', 'Apex']);
});

test('an edit sends only the changed field', async () => {
  const { repository, details, listWrites } = await startFixture();
  const loaded = getSpoolFields(details.spool);
  await editSpool(repository, details.spool, loaded, { ...loaded, lotNr: 'L-1' });
  expect(listWrites().map(({ body }) => body)).toEqual([{ lot_nr: 'L-1' }]);
});

test('an edit without changes sends no request', async () => {
  const { server, repository, details } = await startFixture();
  const loaded = getSpoolFields(details.spool);
  server.requests.length = 0;
  expect(await editSpool(repository, details.spool, loaded, loaded)).toEqual({ kind: 'unchanged' });
  expect(server.requests).toEqual([]);
});

test('a delete on FilaMan whose response was lost is reported as archived', async () => {
  const { server, repository, details } = await startFixture('filaman');
  server.injectFault({ method: 'DELETE' }, { kind: 'drop', afterApplying: true });
  expect((await deleteSpool(repository, details.spool)).kind).toBe('archivedOnly');
});

test('a refused filament delete carries the text of the server', async () => {
  const { repository, details } = await startFixture('filaman');
  expect(await deleteFilament(repository, details.filament)).toMatchObject({
    kind: 'inUse',
    serverMessage: 'Internal Server Error',
  });
});

test('moving several spools stops at the first failure and names the rest', async () => {
  const fixture = await startFixture();
  const { records } = await createSpools(fixture.repository, buildSpoolFields(), 3);
  const repository = createRepositoryFailingAt(fixture, 2, UNAUTHORIZED);
  expect(await moveSpools(repository, records, 'Box')).toMatchObject({
    kind: 'incomplete',
    movedIds: [2],
    unmovedIds: [3, 4],
    error: { code: 'unauthorized' },
  });
});
