import { describeEachRepository } from './repositoryTargets';

const MISSING_ID = 2_000_000_000;
const FIRST_USED_AT = Date.UTC(2026, 4, 1, 8, 30);
const LAST_USED_AT = Date.UTC(2026, 5, 1, 23, 15, 10);

describeEachRepository('spool records', (context) => {
  const buildOptionalFields = () => ({
    price: 19.9,
    location: context.createUniqueName('Shelf'),
    lotNr: 'L-42',
    comment: 'Dried 4 h at 55 °C',
    firstUsedAt: FIRST_USED_AT,
    lastUsedAt: LAST_USED_AT,
  });

  it('creates a spool with every field', async () => {
    const fields = buildOptionalFields();
    const weights = { initialWeightG: 750, spoolWeightG: 180, usedWeightG: 120.5 };

    const { spool } = await context.createSpool({ ...fields, weights });

    expect(spool).toMatchObject({ ...fields, ...weights, remainingWeightG: 629.5 });
    expect(Math.abs(spool.registeredAt - Date.now())).toBeLessThan(15 * 60_000);
  });

  it('reads a spool with its filament and vendor', async () => {
    const { filament, vendor } = await context.createFilament();
    const { spool } = await context.createSpool({ filamentId: filament.id });

    expect(await context.repository.getSpool(spool.id)).toEqual({ spool, filament, vendor });
  });

  it('edits every field', async () => {
    const { spool } = await context.createSpool();
    const { filament } = await context.createFilament();
    const fields = { ...buildOptionalFields(), filamentId: filament.id };
    const weights = { initialWeightG: 900, spoolWeightG: 200, usedWeightG: 250 };

    const updated = await context.repository.updateSpool(spool.id, { ...fields, weights });

    expect(updated.spool).toMatchObject({ ...fields, ...weights, remainingWeightG: 650 });
    expect(updated.filament).toEqual(filament);
  });

  it('clears the optional fields', async () => {
    const { spool } = await context.createSpool(buildOptionalFields());
    const changes = {
      price: null,
      location: null,
      lotNr: null,
      comment: null,
      firstUsedAt: null,
      lastUsedAt: null,
    };

    const updated = await context.repository.updateSpool(spool.id, changes);

    expect(updated.spool).toMatchObject(changes);
  });

  it('keeps the fields that an edit does not name', async () => {
    const { spool } = await context.createSpool(buildOptionalFields());
    const consumed = await context.repository.consumeFilament(spool.id, { value: 30, unit: 'g' });

    const updated = await context.repository.updateSpool(spool.id, { comment: 'Brittle' });

    expect(updated.spool).toEqual({ ...consumed.spool, comment: 'Brittle' });
  });

  it('archives and unarchives a spool', async () => {
    const { spool } = await context.createSpool();

    const archived = await context.repository.updateSpool(spool.id, { archived: true });
    const restored = await context.repository.updateSpool(spool.id, { archived: false });

    expect([archived.spool.archived, restored.spool.archived]).toEqual([true, false]);
  });

  it('deletes a spool, or reports that the server only archived it', async () => {
    const { spool } = await context.createSpool();

    const result = await context.repository.deleteSpool(spool.id);

    const remaining = await context.repository.listSpools({ filamentId: spool.filamentId });
    const expectedSpools = context.capabilities.spoolDeletion ? [] : [{ ...spool, archived: true }];
    expect(remaining.map((details) => details.spool)).toEqual(expectedSpools);
    expect(result).toEqual(remaining[0] ?? null);
  });

  it('lists the spools of one filament by id, archived ones included', async () => {
    const { spool: first } = await context.createSpool({ archived: true });
    await context.createSpool();
    const { spool: second } = await context.createSpool({ filamentId: first.filamentId });

    const listed = await context.repository.listSpools({ filamentId: first.filamentId });

    expect(listed.map(({ spool }) => spool.id)).toEqual([first.id, second.id]);
  });

  it('includes an archived spool and its references in the inventory', async () => {
    const location = context.createUniqueName('Attic');
    const { spool, filament, vendor } = await context.createSpool({ archived: true, location });

    const inventory = await context.repository.fetchInventory();

    expect(inventory.spools).toContainEqual(spool);
    expect(inventory.filaments).toContainEqual(filament);
    expect(inventory.vendors).toContainEqual(vendor);
    expect(inventory.metadata.locations).toContain(location);
    expect(inventory.metadata.currency).toMatch(/^[A-Z]{3}$/);
  });

  it.each([
    ['getSpool', []],
    ['updateSpool', [{ comment: 'x' }]],
    ['deleteSpool', []],
    ['consumeFilament', [{ value: 1, unit: 'g' }]],
    ['measureSpool', [500]],
    ['linkTag', ['04A1B2C3']],
    ['unlinkTag', ['04A1B2C3']],
  ])('rejects %s of a missing spool with notFound', async (methodName, parameters) => {
    const result = context.repository[methodName](MISSING_ID, ...parameters);

    await expect(result).rejects.toMatchObject({ code: 'notFound' });
  });

  it('does not report the spool as missing when its new filament is', async () => {
    const { spool } = await context.createSpool();

    const result = context.repository.updateSpool(spool.id, { filamentId: MISSING_ID });

    // FilaMan answers an unknown id with status 500.
    await expect(result).rejects.toMatchObject({ code: expect.stringMatching(/refused|server/) });
  });
});
