import {
  addLocation,
  deleteLocation,
  moveSpools,
  renameLocation,
} from '../../src/operations/locations';
import { describeEachRepository } from './repositoryTargets';

describeEachRepository('location operations', (context) => {
  async function createSpoolIn(prefix, overrides = {}) {
    const location = context.createUniqueName(prefix);
    return (await context.createSpool({ location, ...overrides })).spool;
  }
  const fetchLocation = async ({ id }) => (await context.repository.getSpool(id)).spool.location;

  test('an empty location is added where the server can store it', async () => {
    const name = context.createUniqueName('Shelf');
    const { emptyLocations } = context.capabilities;
    expect(await addLocation(context.repository, ` ${name} `)).toEqual({
      kind: emptyLocations ? 'added' : 'spoolsRequired',
      name,
    });
    expect((await context.repository.listLocations()).includes(name)).toBe(emptyLocations);
  });

  test('adding a name in another case finds the existing location', async () => {
    const { location } = await createSpoolIn('Shelf');
    expect(await addLocation(context.repository, location.toUpperCase())).toEqual({
      kind: 'exists',
      name: location,
    });
  });

  test.each([
    [' ', 'empty'],
    ['x'.repeat(65), 'tooLong'],
  ])('the name %j is refused as %s', async (name, reason) => {
    const expected = { kind: 'invalidName', reason };
    expect(await addLocation(context.repository, name)).toEqual(expected);
    expect(await renameLocation(context.repository, 'Shelf', name)).toEqual(expected);
  });

  test.each(['Shelf', 'A/B', '100%', 'Box #2', 'Where?', 'Küche'])(
    'renaming %j moves its archived spool too',
    async (prefix) => {
      const spool = await createSpoolIn(prefix, { archived: true });
      const name = context.createUniqueName(`New ${prefix}`);
      const outcome = await renameLocation(context.repository, spool.location, name);
      expect(outcome).toMatchObject({ kind: 'renamed', name });
      expect(await fetchLocation(spool)).toBe(name);
    },
  );

  test('renaming to an existing location needs a confirmation', async () => {
    const spool = await createSpoolIn('Shelf');
    const { location: name } = await createSpoolIn('Box');
    const outcome = await renameLocation(context.repository, spool.location, name);
    expect(outcome).toEqual({ kind: 'mergeRequired', name });
    expect(await fetchLocation(spool)).toBe(spool.location);
  });

  test('a confirmed merge moves the spools and reports an old name that stays', async () => {
    const spool = await createSpoolIn('Shelf');
    const { location: name } = await createSpoolIn('Box');
    expect(
      await renameLocation(context.repository, spool.location, name, { allowsMerge: true }),
    ).toEqual({ kind: 'renamed', name, isOldNameListed: !context.capabilities.emptyLocations });
    expect(await fetchLocation(spool)).toBe(name);
  });

  test('a location that holds only an archived spool is in use', async () => {
    const spool = await createSpoolIn('Shelf', { archived: true });
    expect(await deleteLocation(context.repository, spool.location)).toEqual({
      kind: 'inUse',
      spools: [spool],
    });
  });

  test('a location is deleted after its spools moved, where the server can', async () => {
    const spool = await createSpoolIn('Shelf');
    const outcome = await moveSpools(context.repository, [spool], context.createUniqueName('Box'));
    expect(outcome).toEqual({ kind: 'moved', movedIds: [spool.id] });
    expect(await deleteLocation(context.repository, spool.location)).toEqual({
      kind: context.capabilities.emptyLocations ? 'deleted' : 'keptByServer',
    });
  });

  test('moving continues past a spool that no longer exists', async () => {
    const spool = await createSpoolIn('Shelf');
    const missingSpool = { id: 2_000_000_000, registeredAt: 0 };
    expect(await moveSpools(context.repository, [missingSpool, spool], null)).toMatchObject({
      kind: 'incomplete',
      movedIds: [spool.id],
      unmovedIds: [2_000_000_000],
      error: { code: 'notFound' },
    });
  });
});
