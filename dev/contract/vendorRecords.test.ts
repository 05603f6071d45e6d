import { describeEachRepository } from './repositoryTargets';

const FIELDS = { emptySpoolWeightG: 215, externalId: 'northwind', comment: 'Cardboard spools' };

describeEachRepository('vendor records', (context) => {
  it('creates a vendor with every field', async () => {
    const name = context.createUniqueName('Müller & Söhne');

    const vendor = await context.createVendor({ ...FIELDS, name });

    expect(vendor).toMatchObject({ ...FIELDS, name });
    expect(await context.repository.getVendor(vendor.id)).toEqual(vendor);
    expect(await context.repository.listVendors()).toContainEqual(vendor);
  });

  it('edits every field', async () => {
    const vendor = await context.createVendor();
    const changes = { ...FIELDS, name: context.createUniqueName('Renamed') };

    const updated = await context.repository.updateVendor(vendor.id, changes);

    expect(updated).toEqual({ ...vendor, ...changes });
  });

  it('clears the optional fields', async () => {
    const vendor = await context.createVendor(FIELDS);
    const changes = { emptySpoolWeightG: null, externalId: null, comment: null };

    expect(await context.repository.updateVendor(vendor.id, changes)).toMatchObject(changes);
  });

  it('deletes an unused vendor', async () => {
    const vendor = await context.createVendor();

    await context.repository.deleteVendor(vendor.id);

    const result = context.repository.getVendor(vendor.id);
    await expect(result).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses to delete a vendor in use, or detaches its filaments', async () => {
    const { filament, vendor } = await context.createFilament();

    const errorCode = await context.repository.deleteVendor(vendor.id).catch(({ code }) => code);

    const { vendorId } = (await context.repository.getFilament(filament.id)).filament;
    expect([errorCode, vendorId]).toEqual(
      context.capabilities.vendorDetachment ? [undefined, null] : ['refused', vendor.id],
    );
  });
});
