import { getSpoolFields } from '../../src/domain/editableFields';
import {
  createSpools,
  deleteSpool,
  duplicateSpool,
  editSpool,
  loadSpoolIntoPrinter,
  moveSpool,
  setSpoolArchived,
  unloadSpoolFromPrinter,
} from '../../src/operations/spools';
import { buildSpoolFields } from '../testing/fieldBuilders';
import { describeEachRepository } from './repositoryTargets';

describeEachRepository('spool operations', (context) => {
  const WEIGHTS = { initialWeightG: 1000, spoolWeightG: 250, usedWeightG: 200 };
  const createSpool = async (overrides = {}) =>
    (await context.createSpool({ weights: WEIGHTS, ...overrides })).spool;
  const consumeFiveGrams = ({ id }) =>
    context.repository.consumeFilament(id, { value: 5, unit: 'g' });

  function saveForm(spool, edits) {
    const loaded = getSpoolFields(spool);
    return editSpool(context.repository, spool, loaded, { ...loaded, ...edits });
  }

  test('a create that reaches the server twice leaves one active spool', async () => {
    const { repository } = context;
    const filamentId = (await context.createFilament()).filament.id;
    const resendingRepository = {
      ...repository,
      createSpool: (fields) =>
        repository.createSpool(fields).then(() => repository.createSpool(fields)),
    };
    const { records } = await createSpools(
      resendingRepository,
      buildSpoolFields({ filamentId }),
      1,
    );
    const spools = (await repository.listSpools({ filamentId })).map(({ spool }) => spool);
    expect(spools.filter(({ archived }) => !archived)).toEqual(records);
  });

  test('a batch creates that many spools', async () => {
    const { filament } = await context.createFilament();
    const fields = buildSpoolFields({ filamentId: filament.id, weights: WEIGHTS, price: 19.99 });
    const outcome = await createSpools(context.repository, fields, 3);
    expect(outcome).toMatchObject({ kind: 'saved', unstoredFields: [] });
    const stored = await context.repository.listSpools({ filamentId: filament.id });
    expect(stored.map(({ spool }) => spool)).toEqual(outcome.records);
    expect(outcome.records.map((spool) => spool.remainingWeightG)).toEqual([800, 800, 800]);
  });

  test('weights copied from the filament are not reported as unstored', async () => {
    const { filament } = await context.createFilament({ spoolWeightG: 200 });
    const weights = { initialWeightG: null, spoolWeightG: null, usedWeightG: 0 };
    const fields = buildSpoolFields({ filamentId: filament.id, weights });
    expect((await createSpools(context.repository, fields, 1)).unstoredFields).toEqual([]);
  });

  test('a duplicate is full and has no lot number, UIDs, printer or dates', async () => {
    const key = await context.defineExtraField('spool');
    const source = await context.createSpool({
      weights: WEIGHTS,
      price: 19.99,
      lotNr: 'L-1',
      comment: 'Matte [printer:MK4]',
      archived: true,
      firstUsedAt: Date.UTC(2026, 1, 1),
      lastUsedAt: Date.UTC(2026, 2, 1),
      extra: { [key]: '"kept"' },
    });
    source.spool.extra = { ...source.spool.extra, card_uids: '"04A1"' };
    const { record, unstoredFields } = await duplicateSpool(context.repository, source);
    expect(getSpoolFields(record)).toEqual(
      buildSpoolFields({
        filamentId: source.filament.id,
        price: 19.99,
        comment: 'Matte',
        extra: { [key]: '"kept"' },
      }),
    );
    expect(unstoredFields).toEqual([]);
  });

  test('every field can be edited', async () => {
    const key = await context.defineExtraField('spool');
    const edits = {
      filamentId: (await context.createFilament()).filament.id,
      weights: { initialWeightG: 750, spoolWeightG: 180.5, usedWeightG: 100.1 },
      price: 24.5,
      location: context.createUniqueName('Shelf'),
      lotNr: 'L-2',
      comment: 'Dried',
      archived: true,
      firstUsedAt: Date.UTC(2026, 1, 1),
      lastUsedAt: Date.UTC(2026, 2, 1),
      extra: { [key]: '"yes"' },
    };
    const { record, unstoredFields } = await saveForm(await createSpool(), edits);
    expect(getSpoolFields(record)).toEqual(edits);
    expect(unstoredFields).toEqual([]);
  });

  test.each([
    ['price', { price: 20 }, 795],
    ['tare', { weights: { ...WEIGHTS, spoolWeightG: 180 } }, 795],
    ['initial weight', { weights: { ...WEIGHTS, initialWeightG: 750 } }, 545],
  ])('editing the %s keeps what a printer logged meanwhile', async (_name, edits, expectedG) => {
    const spool = await createSpool();
    await consumeFiveGrams(spool);
    expect(await saveForm(spool, edits)).toMatchObject({
      record: { usedWeightG: 205, remainingWeightG: expectedG, lastUsedAt: expect.any(Number) },
      unstoredFields: [],
    });
  });

  test('adding the tare and initial weight to a spool without a tare keeps its usage', async () => {
    const spool = await createSpool({ weights: { ...WEIGHTS, spoolWeightG: null } });
    const weights = { ...getSpoolFields(spool).weights, initialWeightG: 1000, spoolWeightG: 250 };
    expect(await saveForm(spool, { weights })).toMatchObject({
      record: { usedWeightG: 200, remainingWeightG: 800 },
      unstoredFields: [],
    });
  });

  test('editing the used weight while a printer changed it is a conflict', async () => {
    const spool = await createSpool();
    await consumeFiveGrams(spool);
    expect(await saveForm(spool, { weights: { ...WEIGHTS, usedWeightG: 500 } })).toMatchObject({
      kind: 'weightConflict',
      record: { usedWeightG: 205 },
    });
  });

  test('an overused spool keeps its used weight when the tare is edited', async () => {
    const spool = await createSpool({ weights: { ...WEIGHTS, usedWeightG: 1100 } });
    const weights = { ...getSpoolFields(spool).weights, spoolWeightG: 180 };
    const { record } = await saveForm(spool, { weights });
    expect(record.usedWeightG).toBe(context.capabilities.overuse ? 1100 : spool.usedWeightG);
  });

  test('editing the comment keeps a printer tag that was added meanwhile', async () => {
    const spool = await createSpool({ comment: 'Wet' });
    await loadSpoolIntoPrinter(context.repository, spool, 'MK4');
    expect((await saveForm(spool, { comment: 'Dry' })).record.comment).toBe('Dry [printer:MK4]');
  });

  test('an extra field that the server cannot clear is reported', async () => {
    const key = await context.defineExtraField('spool');
    const spool = await createSpool({ extra: { [key]: '"yes"' } });
    const { unstoredFields } = await saveForm(spool, { extra: {} });
    expect(unstoredFields).toEqual(context.capabilities.extraRemoval.spool ? [] : [`extra.${key}`]);
  });

  test('a spool moves to a location and out of it', async () => {
    const spool = await createSpool();
    for (const location of [context.createUniqueName('Shelf'), null]) {
      expect(await moveSpool(context.repository, spool, location)).toMatchObject({
        record: { location },
        unstoredFields: [],
      });
    }
  });

  test('a spool is archived and unarchived', async () => {
    const spool = await createSpool();
    for (const archived of [true, false]) {
      expect(await setSpoolArchived(context.repository, spool, archived)).toMatchObject({
        record: { archived },
        unstoredFields: [],
      });
    }
  });

  test('loading and unloading keep text that was written meanwhile', async () => {
    const spool = await createSpool();
    await context.repository.updateSpool(spool.id, { comment: 'Dried' });
    const loadOutcome = await loadSpoolIntoPrinter(context.repository, spool, 'Voron 2.4');
    expect(loadOutcome.record.comment).toBe('Dried [printer:Voron 2.4]');
    expect((await unloadSpoolFromPrinter(context.repository, spool)).record.comment).toBe('Dried');
  });

  test('a label that does not fit beside the current comment is refused', async () => {
    const spool = await createSpool();
    await context.repository.updateSpool(spool.id, { comment: 'x'.repeat(1020) });
    expect(await loadSpoolIntoPrinter(context.repository, spool, 'MK4')).toEqual({
      kind: 'invalidLabel',
      reason: 'tooLong',
    });
  });

  test('delete reports whether the spool is gone or only archived', async () => {
    const { kind } = await deleteSpool(context.repository, await createSpool());
    expect(kind).toBe(context.capabilities.spoolDeletion ? 'deleted' : 'archivedOnly');
  });

  test('delete leaves a spool alone that reuses the id', async () => {
    const spool = await createSpool();
    await deleteSpool(context.repository, { ...spool, registeredAt: spool.registeredAt - 1000 });
    expect((await context.repository.getSpool(spool.id)).spool).toEqual(spool);
  });
});
