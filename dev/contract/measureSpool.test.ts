import { markSpoolEmpty, measureSpool } from '../../src/operations/measureSpool';
import { undoWeightChange } from '../../src/operations/undoWeightChange';
import { describeEachRepository } from './repositoryTargets';

describeEachRepository('measureSpool', (context) => {
  const WEIGHTS = { initialWeightG: 1000, spoolWeightG: 250, usedWeightG: 400 };

  async function createSpool(weights = {}, filamentFields = {}) {
    const { filament } = await context.createFilament(filamentFields);
    return context.createSpool({ filamentId: filament.id, weights: { ...WEIGHTS, ...weights } });
  }

  test.each([
    ['lighter than recorded', {}, { grossWeightG: 600 }, 350],
    ['heavier than recorded', {}, { grossWeightG: 1050 }, 800],
    ['an overused spool', { usedWeightG: 1100 }, { grossWeightG: 300 }, 50],
    ['a tare of 0', { spoolWeightG: 0 }, { grossWeightG: 600 }, 600],
    ['a changed tare', {}, { grossWeightG: 600, tareG: 180.5 }, 419.5],
    ['above the initial weight', {}, { grossWeightG: 1290 }, 1040],
  ])('%s: saves the preview, and undo reverts it', async (_name, weights, input, expectedG) => {
    const details = await createSpool(weights, { spoolWeightG: 200 });
    const outcome = await measureSpool(context.repository, details, input);
    expect(outcome).toMatchObject({ kind: 'recorded', spool: { remainingWeightG: expectedG } });
    expect(await undoWeightChange(context.repository, outcome.change)).toEqual({
      kind: 'saved',
      record: details.spool,
      unstoredFields: [],
    });
  });

  test('a result above the initial weight raises it', async () => {
    const details = await createSpool();
    const { spool } = await measureSpool(context.repository, details, { grossWeightG: 1290 });
    expect(spool).toMatchObject({ initialWeightG: 1040, usedWeightG: 0 });
  });

  test('the tare of the vendor is used and undo restores the remaining weight', async () => {
    const { spool, vendor } = await createSpool({ spoolWeightG: null });
    await context.repository.updateVendor(vendor.id, { emptySpoolWeightG: 140 });
    const details = await context.repository.getSpool(spool.id);
    const outcome = await measureSpool(context.repository, details, { grossWeightG: 600 });
    expect(outcome.spool).toMatchObject({ remainingWeightG: 460, spoolWeightG: 140 });
    expect(await undoWeightChange(context.repository, outcome.change)).toMatchObject({
      record: { remainingWeightG: 600, spoolWeightG: null },
      unstoredFields: [],
    });
  });

  test('a typed tare and initial weight are stored on a spool without weights', async () => {
    const noWeights = { initialWeightG: null, spoolWeightG: null, usedWeightG: 0 };
    const details = await createSpool(noWeights, { netWeightG: null });
    const input = { grossWeightG: 600, tareG: 200, initialWeightG: 750 };
    expect((await measureSpool(context.repository, details, input)).spool).toMatchObject({
      initialWeightG: 750,
      spoolWeightG: 200,
      remainingWeightG: 400,
    });
  });

  test('the reading supersedes usage that a printer logged since the preview', async () => {
    const details = await createSpool();
    await context.repository.consumeFilament(details.spool.id, { value: 5, unit: 'g' });
    expect(await measureSpool(context.repository, details, { grossWeightG: 600 })).toMatchObject({
      spool: { remainingWeightG: 350 },
      change: { before: { remainingWeightG: 595 } },
    });
  });

  test.each([
    ['tare', { spoolWeightG: 180 }, 600],
    ['initial weight', { initialWeightG: 750 }, 350],
  ])('a %s changed since the preview sends nothing', async (_name, changes, expectedG) => {
    const details = await createSpool();
    await context.repository.updateSpool(details.spool.id, { weights: { ...WEIGHTS, ...changes } });
    const outcome = await measureSpool(context.repository, details, { grossWeightG: 1050 });
    expect(outcome.kind).toBe('previewOutdated');
    const { spool } = await context.repository.getSpool(details.spool.id);
    expect(spool.remainingWeightG).toBe(expectedG);
  });

  test.each([
    ['a partly used spool', {}],
    ['a spool without weights', { initialWeightG: null, spoolWeightG: null, usedWeightG: 0 }],
  ])('%s can be marked empty', async (_name, weights) => {
    const { spool } = await createSpool(weights, { netWeightG: null });
    expect(await markSpoolEmpty(context.repository, spool)).toMatchObject({
      kind: 'recorded',
      spool: { remainingWeightG: 0 },
    });
  });
});
