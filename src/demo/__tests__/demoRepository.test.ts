import { createDemoRepository } from '../demoRepository';
import { createSampleInventory } from '../sampleInventory';

const NOW = Date.UTC(2026, 5, 1);

const createRepository = () => createDemoRepository(createSampleInventory(NOW));

async function writeEveryRecordKind(repository) {
  await repository.consumeFilament(12, { value: 80, unit: 'g' });
  await repository.updateSpool(12, { extra: { dried_at: null } });
  await repository.linkTag(12, 'AABBCCDD');
  await repository.updateFilament(17, { netWeightG: 750 });
  await repository.deleteVendor(2);
  await repository.addLocation('Attic');
  await repository.renameLocation('Shelf A', 'Shelf C');
  await repository.deleteSpool(25);
}

describe('createDemoRepository', () => {
  it('starts with the given snapshot', async () => {
    expect(await createRepository().fetchInventory()).toEqual(createSampleInventory(NOW));
  });

  it('leaves the given snapshot unchanged by writes', async () => {
    const snapshot = createSampleInventory(NOW);
    await writeEveryRecordKind(createDemoRepository(snapshot));

    expect(snapshot).toEqual(createSampleInventory(NOW));
  });

  it('leaves a returned snapshot unchanged by writes', async () => {
    const repository = createRepository();
    const snapshot = await repository.fetchInventory();
    await writeEveryRecordKind(repository);

    expect(snapshot).toEqual(createSampleInventory(NOW));
  });

  it("measures with the vendor's tare when spool and filament have none", async () => {
    const { spool } = await createRepository().measureSpool(7, 600);

    expect(spool.remainingWeightG).toBe(350);
  });

  it('derives an unknown remaining weight once the filament has a net weight', async () => {
    const repository = createRepository();
    await repository.updateFilament(17, { netWeightG: 750 });

    expect((await repository.getSpool(24)).spool.remainingWeightG).toBe(750);
  });

  it('keeps a field whose change is undefined', async () => {
    const { spool } = await createRepository().updateSpool(12, { location: undefined });

    expect(spool.location).toBe('Shelf A');
  });

  it('stores nothing of an edit with an invalid extra value', async () => {
    const repository = createRepository();
    const changes = { location: 'Drawer', extra: { sealed: '"yes"' } };

    await expect(repository.updateSpool(12, changes)).rejects.toMatchObject({
      code: 'validation',
      details: { fieldErrors: { 'extra.sealed': 'Must be of type boolean' } },
    });
    expect((await repository.getSpool(12)).spool.location).toBe('Shelf A');
  });
});
