import {
  buildFilamentFields,
  buildSpoolFields,
  buildVendorFields,
} from '../../../dev/testing/fieldBuilders';
import { nodeFetch } from '../../../dev/testing/nodeFetch';
import { createFilament } from '../filaments';
import { createSpools } from '../spools';
import { createVendor } from '../vendors';
import { startFixture } from './serverFixture';

const APEX = buildVendorFields({ name: 'Apex' });

/** A repository whose HTTP stack sends each POST twice, running `onResend` in between. */
function createResendingRepository({ createRepository }, onResend = () => {}) {
  return createRepository({
    async fetchFunction(url, init) {
      if (init.method.toUpperCase() === 'POST') {
        await nodeFetch(url, init);
        onResend();
      }
      return nodeFetch(url, init);
    },
  });
}

const listIds = (records) => records.map(({ id }) => id);

describe.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])('a resent POST on %s', (behavior) => {
  test('leaves as many spools as the batch asked for', async () => {
    const fixture = await startFixture(behavior);
    const outcome = await createSpools(createResendingRepository(fixture), buildSpoolFields(), 2);
    expect(listIds(outcome.records)).toEqual([3, 5]);
    expect(listIds(fixture.read('/spool'))).toEqual([1, 3, 5]);
  });

  test('leaves one filament', async () => {
    const fixture = await startFixture(behavior);
    await createFilament(createResendingRepository(fixture), buildFilamentFields({ vendorId: 1 }));
    expect(listIds(fixture.read('/filament'))).toEqual([1, 2, 4]);
  });

  test('leaves one vendor', async () => {
    const fixture = await startFixture(behavior);
    await createVendor(createResendingRepository(fixture), APEX);
    expect(fixture.read('/vendor').map(({ name }) => name)).toEqual(['Acme', 'Unused', 'Apex']);
  });
});

test('a duplicate is removed when the second response is lost too', async () => {
  const fixture = await startFixture();
  const repository = createResendingRepository(fixture, () =>
    fixture.server.injectFault({ method: 'POST' }, { kind: 'drop', afterApplying: true }),
  );
  await createSpools(repository, buildSpoolFields(), 1);
  expect(listIds(fixture.read('/spool'))).toEqual([1, 2]);
});

test('a duplicate of an unconfirmed attempt is removed by the resend with changed fields', async () => {
  const fixture = await startFixture();
  const repository = createResendingRepository(fixture, () =>
    fixture.server.injectFault({ count: 2 }, { kind: 'drop', afterApplying: true }),
  );
  const { pendingAttempt } = await createVendor(repository, buildVendorFields({ name: 'Apx' }));
  await createVendor(fixture.repository, APEX, pendingAttempt);
  expect(fixture.read('/vendor').map(({ name }) => name)).toEqual(['Acme', 'Unused', 'Apex']);
});

test.each([
  ['price', 'PATCH', '/spool/2', { price: 20 }],
  ['used weight', 'PUT', '/spool/2/use', { use_weight: 1 }],
  ['tags', 'POST', '/spool/2/tag', { uid: '04A1B2C3' }],
])('a new spool that differs in its %s stays', async (_fieldName, method, path, body) => {
  const fixture = await startFixture();
  const repository = createResendingRepository(fixture, () =>
    fixture.server.request(method, path, body),
  );
  await createSpools(repository, buildSpoolFields(), 1);
  expect(listIds(fixture.read('/spool'))).toEqual([1, 2, 3]);
});

test('an identical spool that existed before the request stays', async () => {
  const { repository, read } = await startFixture();
  await createSpools(repository, buildSpoolFields(), 1);
  await createSpools(repository, buildSpoolFields(), 1);
  expect(listIds(read('/spool'))).toEqual([1, 2, 3]);
});

test('an identical spool that was added a minute after an unconfirmed attempt stays', async () => {
  const { repository, read, createDisconnectingRepository } = await startFixture();
  const fields = buildSpoolFields();
  const { pendingAttempt } = await createSpools(createDisconnectingRepository(), fields, 1);
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await repository.createSpool(fields);
  dateSpy.mockRestore();
  await createSpools(repository, fields, 1, pendingAttempt);
  expect(listIds(read('/spool'))).toEqual([1, 2, 3]);
});

test('an identical vendor that already has a filament stays', async () => {
  const fixture = await startFixture();
  const repository = createResendingRepository(fixture, () =>
    fixture.server.request('PATCH', '/filament/2', { vendor_id: 3 }),
  );
  await createVendor(repository, APEX);
  expect(listIds(fixture.read('/vendor'))).toEqual([1, 2, 3, 4]);
});

test('a create is saved although its duplicate cannot be removed', async () => {
  const fixture = await startFixture();
  fixture.server.injectFault({ method: 'DELETE' }, { kind: 'drop', afterApplying: false });
  expect((await createVendor(createResendingRepository(fixture), APEX)).kind).toBe('saved');
});
