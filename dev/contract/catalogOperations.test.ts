import { getFilamentFields, getVendorFields } from '../../src/domain/editableFields';
import { createFilament, deleteFilament, editFilament } from '../../src/operations/filaments';
import { createVendor, deleteVendor, editVendor } from '../../src/operations/vendors';
import { buildFilamentFields, buildVendorFields } from '../testing/fieldBuilders';
import { describeEachRepository } from './repositoryTargets';

const RED = { hexes: ['FF0000'], direction: null };
const RED_TO_BLUE = { hexes: ['FF0000', '0000FF'], direction: 'longitudinal' };

describeEachRepository('filament operations', (context) => {
  function saveForm(filament, edits) {
    const loaded = getFilamentFields(filament);
    return editFilament(context.repository, filament, loaded, { ...loaded, ...edits });
  }

  test('defaults that the server fills in are not reported as unstored', async () => {
    const vendor = await context.createVendor({ emptySpoolWeightG: 140 });
    const fields = buildFilamentFields({ name: null, material: null, vendorId: vendor.id });
    expect(await createFilament(context.repository, fields)).toMatchObject({
      kind: 'saved',
      unstoredFields: [],
    });
  });

  test('an alpha channel that the server drops is reported', async () => {
    const color = { hexes: ['FF000080'], direction: null };
    const fields = buildFilamentFields({ color, vendorId: (await context.createVendor()).id });
    const { unstoredFields } = await createFilament(context.repository, fields);
    expect(unstoredFields).toEqual(context.capabilities.alpha ? [] : ['color']);
  });

  test('every field can be edited', async () => {
    const key = await context.defineExtraField('filament');
    const edits = {
      name: context.createUniqueName('Ocean'),
      vendorId: (await context.createVendor()).id,
      material: 'PETG',
      color: RED,
      densityGcm3: 1.27,
      diameterMm: 2.85,
      netWeightG: 750,
      spoolWeightG: 180,
      extruderTempC: 240,
      bedTempC: 80,
      price: 24.99,
      articleNumber: 'A-1',
      externalId: 'ocean',
      comment: 'Glossy',
      extra: { [key]: '"yes"' },
    };
    const { filament } = await context.createFilament();
    const { record, unstoredFields } = await saveForm(filament, edits);
    expect(getFilamentFields(record)).toEqual(edits);
    expect(unstoredFields).toEqual([]);
  });

  test('optional fields can be cleared, and a name that the server keeps is reported', async () => {
    const { filament } = await context.createFilament({
      price: 20,
      bedTempC: 60,
      comment: 'Matte',
    });
    const cleared = { price: null, bedTempC: null, comment: null };
    expect(await saveForm(filament, { ...cleared, name: null })).toMatchObject({
      record: cleared,
      unstoredFields: context.capabilities.optionalFilamentIdentity ? [] : ['name'],
    });
  });

  test.each([
    ['one colour to several', RED, RED_TO_BLUE],
    ['several colours to one', RED_TO_BLUE, RED],
  ])('a filament switches from %s', async (_name, oldColor, color) => {
    const { filament } = await context.createFilament({ color: oldColor });
    expect(await saveForm(filament, { color })).toMatchObject({
      record: { color },
      unstoredFields: [],
    });
  });

  test('an edit keeps fields and extra values that changed meanwhile', async () => {
    const editedKey = await context.defineExtraField('filament');
    const otherKey = await context.defineExtraField('filament');
    const { filament } = await context.createFilament();
    await context.repository.updateFilament(filament.id, {
      price: 5,
      extra: { [otherKey]: '"b"' },
    });
    expect((await saveForm(filament, { extra: { [editedKey]: '"a"' } })).record).toMatchObject({
      price: 5,
      extra: { [editedKey]: '"a"', [otherKey]: '"b"' },
    });
  });

  test('an unused filament is deleted', async () => {
    const { filament } = await context.createFilament();
    expect(await deleteFilament(context.repository, filament)).toEqual({ kind: 'deleted' });
    await expect(context.repository.getFilament(filament.id)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('a filament in use is refused with its spool count, archived spools included', async () => {
    const { filament } = await context.createSpool();
    await context.createSpool({ filamentId: filament.id, archived: true });
    expect(await deleteFilament(context.repository, filament)).toMatchObject({
      kind: 'inUse',
      spoolCount: 2,
      archivedSpoolCount: 1,
    });
  });
});

describeEachRepository('vendor operations', (context) => {
  test('a vendor is created, edited and deleted', async () => {
    const fields = buildVendorFields({ name: context.createUniqueName('Acme'), comment: 'Fast' });
    const { record: vendor } = await createVendor(context.repository, fields);
    const edited = buildVendorFields({
      name: context.createUniqueName('Apex'),
      emptySpoolWeightG: 0,
      externalId: 'apex',
    });
    const outcome = await editVendor(context.repository, vendor, getVendorFields(vendor), edited);
    expect(outcome).toMatchObject({ record: edited, unstoredFields: [] });
    expect(await deleteVendor(context.repository, vendor)).toEqual({ kind: 'deleted' });
  });

  test('a vendor in use is refused and its filaments stay attached', async () => {
    const { filament, vendor } = await context.createFilament();
    expect(await deleteVendor(context.repository, vendor)).toEqual({
      kind: 'inUse',
      filaments: [filament],
    });
    expect((await context.repository.getFilament(filament.id)).vendor).toEqual(vendor);
  });
});
