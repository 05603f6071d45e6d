import { describeEachRepository } from './repositoryTargets';

const SPECIAL_PREFIXES = [
  'Box 1/2',
  '100%',
  '%41',
  'Bin #3',
  'Why?',
  'Küche',
  '../spool',
  'a\\b',
  'Left, top',
  '"Dry" box',
  'A+B & C',
];

describeEachRepository('locations', (context) => {
  const listSpoolIds = async (location) =>
    (await context.repository.listSpools({ location })).map(({ spool }) => spool.id);

  it('lists only the spools whose location matches exactly', async () => {
    const location = context.createUniqueName('Shelf');
    const { spool } = await context.createSpool({ location });
    await context.createSpool({ location: `${location} top` });

    expect(await listSpoolIds(location)).toEqual([spool.id]);
  });

  it('moves active and archived spools on rename', async () => {
    const [name, newName] = ['Old', 'New'].map(context.createUniqueName);
    const active = await context.createSpool({ location: name });
    const archived = await context.createSpool({ location: name, archived: true });

    await context.repository.renameLocation(name, newName);

    expect(await listSpoolIds(newName)).toEqual([active.spool.id, archived.spool.id]);
    expect(await context.repository.listLocations()).not.toContain(name);
  });

  it.each(SPECIAL_PREFIXES)('renames from and to a name that starts with %s', async (prefix) => {
    const [name, newName] = [prefix, prefix].map(context.createUniqueName);
    const { spool } = await context.createSpool({ location: name });

    await context.repository.renameLocation(name, newName);

    expect([await listSpoolIds(name), await listSpoolIds(newName)]).toEqual([[], [spool.id]]);
  });

  it('changes only the letter case of a name', async () => {
    const name = context.createUniqueName('shelf');
    const newName = name.replace('shelf', 'Shelf');
    const { spool } = await context.createSpool({ location: name });

    await context.repository.renameLocation(name, newName);

    expect(await listSpoolIds(newName)).toEqual([spool.id]);
  });

  it('merges into an existing location', async () => {
    const [name, newName] = ['Old', 'Existing'].map(context.createUniqueName);
    const moved = await context.createSpool({ location: name });
    const existing = await context.createSpool({ location: newName });

    await context.repository.renameLocation(name, newName);

    expect(await listSpoolIds(newName)).toEqual([moved.spool.id, existing.spool.id]);
  });

  it('renames to 64 characters and rejects 65', async () => {
    const name = context.createUniqueName('Shelf');
    const longestName = name.padEnd(64, 'x');
    const { spool } = await context.createSpool({ location: name });

    await context.repository.renameLocation(name, longestName);
    const result = context.repository.renameLocation(longestName, `${longestName}x`);

    await expect(result).rejects.toMatchObject({ code: 'validation' });
    expect(await listSpoolIds(longestName)).toEqual([spool.id]);
  });

  it('adds, renames and deletes an empty location, or rejects with unsupported', async () => {
    const { repository, capabilities } = context;
    const [name, newName] = ['Drybox', 'Dryer'].map(context.createUniqueName);
    const listOwnNames = async () =>
      (await repository.listLocations()).filter((item) => item === name || item === newName);
    if (!capabilities.emptyLocations) {
      await expect(repository.addLocation(name)).rejects.toMatchObject({ code: 'unsupported' });
      return;
    }

    await repository.addLocation(name);
    expect(await listOwnNames()).toEqual([name]);
    await repository.renameLocation(name, newName);
    expect(await listOwnNames()).toEqual([newName]);
    await repository.deleteLocation(newName);
    expect(await listOwnNames()).toEqual([]);
  });

  it('rejects deleting a location that the server keeps listing', async () => {
    const location = context.createUniqueName('Shelf');
    await context.createSpool({ location, archived: true });

    const result = context.repository.deleteLocation(location);

    await expect(result).rejects.toMatchObject({ code: 'unsupported' });
  });
});
