import { buildSpoolFields } from '../../../dev/testing/fieldBuilders';
import { createTestRepository, startTestServer } from '../../../dev/testing/httpFixtures';

let server;
let repository;

beforeEach(async () => {
  server = await startTestServer();
  repository = createTestRepository(server.url);
});

describe('request bodies', () => {
  it.each([
    [1000, 320, { remaining_weight: 680 }],
    [1000, 1000, { remaining_weight: 0 }],
    [1000, 1100, { used_weight: 1100 }],
    [null, 40, { used_weight: 40 }],
  ])('sends %s g initial and %s g used with %j', async (initialWeightG, usedWeightG, quantity) => {
    await repository.updateSpool(1, {
      weights: { initialWeightG, spoolWeightG: 250, usedWeightG },
    });

    expect(server.requests.map(({ body }) => body)).toEqual([
      { initial_weight: initialWeightG, spool_weight: 250, ...quantity },
    ]);
  });

  it('sends only the changed fields, with dates in UTC', async () => {
    await repository.updateSpool(1, { lotNr: null, lastUsedAt: Date.UTC(2026, 5, 1, 10) });

    expect(server.requests[0].body).toEqual({
      lot_nr: null,
      last_used: '2026-06-01T10:00:00.000Z',
    });
  });

  it('sends the three colour fields together and without #', async () => {
    await repository.updateFilament(1, { color: { hexes: ['#c8102e80'], direction: null } });

    expect(server.requests[0].body).toEqual({
      color_hex: 'C8102E80',
      multi_color_hexes: null,
      multi_color_direction: null,
    });
  });
});

describe('validation before any request', () => {
  const weights = { initialWeightG: 1000, spoolWeightG: 250 };
  const manyColors = { hexes: Array(19).fill('C8102E'), direction: 'coaxial' };

  it.each([
    ['location', 'createSpool', [buildSpoolFields({ location: 'x'.repeat(65) })]],
    ['weights', 'updateSpool', [1, { weights: { ...weights, usedWeightG: -1 } }]],
    ['weights', 'updateSpool', [1, { weights: { ...weights, usedWeightG: NaN } }]],
    ['color', 'updateFilament', [1, { color: { hexes: ['F00'], direction: null } }]],
    ['color', 'updateFilament', [1, { color: manyColors }]],
    ['value', 'consumeFilament', [1, { value: -5, unit: 'g' }]],
    ['uid', 'unlinkTag', [1, '..']],
    ['name', 'addLocation', [' ']],
    ['name', 'renameLocation', ['Shelf', 'x'.repeat(65)]],
  ])('rejects an invalid %s in %s', async (fieldName, methodName, parameters) => {
    const error = await repository[methodName](...parameters).catch((reason) => reason);

    expect(error.code).toBe('validation');
    expect(Object.keys(error.details.fieldErrors)).toEqual([fieldName]);
    expect(server.requests).toEqual([]);
  });
});

describe('rejected writes', () => {
  it('keys the errors of a 422 by domain field name', async () => {
    const changes = { lotNr: 'x'.repeat(65), price: -1 };

    const error = await repository.updateSpool(1, changes).catch((reason) => reason);

    expect(error.code).toBe('validation');
    expect(Object.keys(error.details.fieldErrors).sort()).toEqual(['lotNr', 'price']);
  });

  it('attributes a rejected extra field to its key', async () => {
    const result = repository.updateSpool(1, { extra: { dried: 'true' } });

    await expect(result).rejects.toMatchObject({
      code: 'validation',
      details: { fieldErrors: { 'extra.dried': 'Unknown extra field dried.' } },
    });
  });

  it.each([400, 404])('reports a %i as refused while the spool exists', async (status) => {
    server.injectFault({ method: 'PUT' }, { kind: 'respond', status, body: { message: 'No.' } });

    await expect(repository.measureSpool(1, 600)).rejects.toMatchObject({
      code: 'refused',
      details: { serverMessage: 'No.' },
    });
  });

  it('reports a 403 on delete as unauthorized when reading is also forbidden', async () => {
    server.injectFault({ count: 2 }, { kind: 'respond', status: 403, body: 'Forbidden' });

    await expect(repository.deleteFilament(1)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('does not report a delete that a sign-in page answered', async () => {
    server.injectFault({}, { kind: 'respond', status: 200, body: '<html>Sign in</html>' });

    await expect(repository.deleteVendor(1)).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});
