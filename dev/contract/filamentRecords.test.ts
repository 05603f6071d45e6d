import { NO_COLOR } from '../../src/domain/color';
import { describeEachRepository } from './repositoryTargets';

const RED = { hexes: ['C8102E'], direction: null };
const GRADIENT = { hexes: ['FF0000', '00FF00', '0000FF'], direction: 'longitudinal' };
const COAXIAL = { hexes: ['112233', 'AABBCC'], direction: 'coaxial' };

const FIELDS = {
  name: 'Galaxy Grün',
  material: 'PETG',
  color: RED,
  densityGcm3: 1.27,
  diameterMm: 2.85,
  netWeightG: 750,
  spoolWeightG: 190,
  extruderTempC: 240,
  bedTempC: 80,
  price: 24.5,
  articleNumber: 'PG-750',
  externalId: 'galaxy_green_750',
  comment: 'Strings above 245 °C',
};

describeEachRepository('filament records', (context) => {
  it('creates a filament with every field', async () => {
    const vendor = await context.createVendor();

    const { filament } = await context.createFilament({ ...FIELDS, vendorId: vendor.id });

    expect(filament).toMatchObject({ ...FIELDS, vendorId: vendor.id });
    expect(await context.repository.getFilament(filament.id)).toEqual({ filament, vendor });
    expect(await context.repository.listFilaments()).toContainEqual(filament);
  });

  it('edits every field', async () => {
    const { filament } = await context.createFilament();
    const vendor = await context.createVendor();
    const changes = { ...FIELDS, vendorId: vendor.id };

    const updated = await context.repository.updateFilament(filament.id, changes);

    expect(updated).toEqual({ filament: { ...filament, ...changes }, vendor });
  });

  it('clears the optional fields', async () => {
    const { filament } = await context.createFilament(FIELDS);
    const changes = {
      color: NO_COLOR,
      netWeightG: null,
      spoolWeightG: null,
      extruderTempC: null,
      bedTempC: null,
      price: null,
      articleNumber: null,
      externalId: null,
      comment: null,
      ...(context.capabilities.optionalFilamentIdentity && {
        name: null,
        material: null,
        vendorId: null,
      }),
    };

    const updated = await context.repository.updateFilament(filament.id, changes);

    expect(updated.filament).toMatchObject(changes);
  });

  it.each([
    ['one colour to several', RED, GRADIENT],
    ['several colours to one', GRADIENT, RED],
    ['longitudinal to coaxial', GRADIENT, COAXIAL],
    ['several colours to none', COAXIAL, NO_COLOR],
  ])('switches from %s', async (_description, initialColor, color) => {
    const { filament } = await context.createFilament({ color: initialColor });

    const updated = await context.repository.updateFilament(filament.id, { color });

    const isStorable = context.capabilities.multiColor || color.hexes.length < 2;
    expect(updated.filament.color).toEqual(isStorable ? color : NO_COLOR);
  });

  it('returns a translucent colour as the server stored it', async () => {
    const color = { hexes: ['3366CC80'], direction: null };

    const { filament } = await context.createFilament({ color });

    expect(filament.color.hexes).toEqual([context.capabilities.alpha ? '3366CC80' : '3366CC']);
  });

  it('deletes an unused filament', async () => {
    const { filament } = await context.createFilament();

    await context.repository.deleteFilament(filament.id);

    const result = context.repository.getFilament(filament.id);
    await expect(result).rejects.toMatchObject({ code: 'notFound' });
  });

  it.each([false, true])(
    'refuses to delete the filament of a spool (archived: %s)',
    async (archived) => {
      const { filament } = await context.createSpool({ archived });

      const result = context.repository.deleteFilament(filament.id);

      await expect(result).rejects.toMatchObject({ code: 'refused' });
      expect((await context.repository.getFilament(filament.id)).filament).toEqual(filament);
    },
  );
});
