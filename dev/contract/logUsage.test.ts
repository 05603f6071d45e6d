import { logUsage } from '../../src/operations/logUsage';
import { undoWeightChange } from '../../src/operations/undoWeightChange';
import { describeEachRepository } from './repositoryTargets';

const createGramInput = (value) => ({ amount: { value, unit: 'g' } });

describeEachRepository('logUsage', (context) => {
  const createSpool = (weights = {}, overrides = {}) =>
    context.createSpool({
      weights: { initialWeightG: 1000, spoolWeightG: 250, usedWeightG: 200, ...weights },
      ...overrides,
    });
  const fetchSpool = async ({ spool }) => (await context.repository.getSpool(spool.id)).spool;

  test('120 g from 800 g leaves 680 g and sets the last use', async () => {
    const details = await createSpool();
    expect(await logUsage(context.repository, details, createGramInput(120))).toMatchObject({
      kind: 'recorded',
      spool: { remainingWeightG: 680, lastUsedAt: expect.any(Number) },
      change: { before: { remainingWeightG: 800 }, after: { remainingWeightG: 680 } },
    });
  });

  test('millimetres give the previewed weight', async () => {
    const input = { amount: { value: 10_000, unit: 'mm' } };
    const { spool } = await logUsage(context.repository, await createSpool(), input);
    expect(spool.remainingWeightG).toBeCloseTo(770.175, 2);
  });

  test('more than the remaining weight empties the spool', async () => {
    const { spool } = await logUsage(context.repository, await createSpool(), createGramInput(900));
    expect(spool.remainingWeightG).toBe(0);
  });

  test.each([250, null])(
    'a missing initial weight is set first (tare %s)',
    async (spoolWeightG) => {
      const { filament } = await context.createFilament({ netWeightG: null });
      const weights = { initialWeightG: null, spoolWeightG, usedWeightG: 0 };
      const details = await createSpool(weights, { filamentId: filament.id });
      const input = { ...createGramInput(50), initialWeightG: 750 };
      expect(await logUsage(context.repository, details, input)).toMatchObject({
        kind: 'recorded',
        spool: { remainingWeightG: 700 },
      });
    },
  );

  test('usage by a printer since the preview sends nothing and returns the current spool', async () => {
    const details = await createSpool();
    await context.repository.consumeFilament(details.spool.id, { value: 5, unit: 'g' });
    expect(await logUsage(context.repository, details, createGramInput(120))).toMatchObject({
      kind: 'previewOutdated',
      spool: { remainingWeightG: 795 },
    });
    expect(await fetchSpool(details)).toMatchObject({ remainingWeightG: 795 });
  });

  test('a change that does not affect the preview does not block the usage', async () => {
    const details = await createSpool();
    const weights = { initialWeightG: 1000, spoolWeightG: 180, usedWeightG: 200 };
    await context.repository.updateSpool(details.spool.id, { weights });
    expect(await logUsage(context.repository, details, createGramInput(120))).toMatchObject({
      kind: 'recorded',
      spool: { remainingWeightG: 680, spoolWeightG: 180 },
    });
  });

  test('undo of a change read back from JSON restores the weight and the dates', async () => {
    const dates = { firstUsedAt: Date.UTC(2026, 1, 1), lastUsedAt: Date.UTC(2026, 2, 1) };
    const details = await createSpool({}, dates);
    const { change } = await logUsage(context.repository, details, createGramInput(120));
    const outcome = await undoWeightChange(context.repository, JSON.parse(JSON.stringify(change)));
    expect(outcome).toEqual({ kind: 'saved', record: details.spool, unstoredFields: [] });
  });

  test.each([250, null])('undo makes a new spool unused again (tare %s)', async (spoolWeightG) => {
    const details = await createSpool({ spoolWeightG, usedWeightG: 0 });
    const { change } = await logUsage(context.repository, details, createGramInput(120));
    expect(await undoWeightChange(context.repository, change)).toMatchObject({
      record: { remainingWeightG: 1000, firstUsedAt: null, lastUsedAt: null },
      unstoredFields: [],
    });
  });

  test('undo keeps the used weight of an overused spool', async () => {
    const details = await createSpool({ usedWeightG: 1100 });
    const { change } = await logUsage(context.repository, details, createGramInput(20));
    expect(await undoWeightChange(context.repository, change)).toMatchObject({
      record: {
        usedWeightG: context.capabilities.overuse ? 1100 : details.spool.usedWeightG,
        remainingWeightG: 0,
      },
      unstoredFields: [],
    });
  });

  test('undo is refused after a printer used the spool', async () => {
    const details = await createSpool();
    const { change } = await logUsage(context.repository, details, createGramInput(120));
    await context.repository.consumeFilament(details.spool.id, { value: 5, unit: 'g' });
    expect((await undoWeightChange(context.repository, change)).kind).toBe('changedSince');
    expect(await fetchSpool(details)).toMatchObject({ remainingWeightG: 675 });
  });

  test('undo leaves a spool alone that reuses the id', async () => {
    const details = await createSpool();
    const { change } = await logUsage(context.repository, details, createGramInput(120));
    const olderChange = { ...change, registeredAt: change.registeredAt - 1000 };
    await expect(undoWeightChange(context.repository, olderChange)).rejects.toMatchObject({
      code: 'notFound',
    });
    expect(await fetchSpool(details)).toMatchObject({ remainingWeightG: 680 });
  });
});
