import { describeEachRepository } from './repositoryTargets';

const buildWeights = (usedWeightG) => ({ initialWeightG: 1000, spoolWeightG: 250, usedWeightG });

describeEachRepository('spool weights', (context) => {
  it('consumes grams and sets the usage dates', async () => {
    const created = await context.createSpool({ weights: buildWeights(200) });

    const amount = { value: 120, unit: 'g' };
    const { spool } = await context.repository.consumeFilament(created.spool.id, amount);

    expect(spool).toMatchObject({ usedWeightG: 320, remainingWeightG: 680 });
    expect(spool.firstUsedAt).not.toBeNull();
    expect(Math.abs(spool.lastUsedAt - Date.now())).toBeLessThan(15 * 60_000);
  });

  it('converts millimetres with the density and diameter', async () => {
    const created = await context.createSpool();

    const amount = { value: 10_000, unit: 'mm' };
    const { spool } = await context.repository.consumeFilament(created.spool.id, amount);

    expect(spool.usedWeightG).toBeCloseTo(29.83, 1);
  });

  it('reports 0 g after more than the remaining weight is consumed', async () => {
    const created = await context.createSpool();

    const amount = { value: 1100, unit: 'g' };
    const { spool } = await context.repository.consumeFilament(created.spool.id, amount);

    expect(spool.remainingWeightG).toBe(0);
    expect(spool.usedWeightG).toBe(context.capabilities.overuse ? 1100 : 1000);
  });

  it('keeps an overused spool empty through an edit of its tare', async () => {
    const created = await context.createSpool({ weights: buildWeights(1100) });

    const weights = { ...buildWeights(1100), spoolWeightG: 200 };
    const { spool } = await context.repository.updateSpool(created.spool.id, { weights });

    expect(spool).toMatchObject({ initialWeightG: 1000, spoolWeightG: 200, remainingWeightG: 0 });
    expect(spool.usedWeightG).toBe(1100);
  });

  it('subtracts the tare from a gross weight', async () => {
    const created = await context.createSpool();

    const { spool } = await context.repository.measureSpool(created.spool.id, 600);

    expect(spool).toMatchObject({ usedWeightG: 650, remainingWeightG: 350 });
  });

  it('stores a tare of 0 although the filament has a tare', async () => {
    const { filament } = await context.createFilament({ spoolWeightG: 250 });

    const weights = { ...buildWeights(0), spoolWeightG: 0 };
    const { spool } = await context.createSpool({ filamentId: filament.id, weights });

    expect(spool.spoolWeightG).toBe(0);
  });

  it('stores an initial weight of 0', async () => {
    const weights = { ...buildWeights(0), initialWeightG: 0 };

    const { spool } = await context.createSpool({ weights });

    expect(spool).toMatchObject({ initialWeightG: 0, usedWeightG: 0 });
  });

  it('reports an unknown remaining weight without an initial weight', async () => {
    const { filament } = await context.createFilament({ netWeightG: null });

    const weights = { initialWeightG: null, spoolWeightG: null, usedWeightG: 0 };
    const { spool } = await context.createSpool({ filamentId: filament.id, weights });

    expect(spool).toMatchObject({ ...weights, remainingWeightG: null });
  });

  it('gives an initial weight to a spool that had none', async () => {
    const { filament } = await context.createFilament({ netWeightG: null });
    const created = await context.createSpool({
      filamentId: filament.id,
      weights: { initialWeightG: null, spoolWeightG: null, usedWeightG: 0 },
    });

    const weights = buildWeights(300);
    const { spool } = await context.repository.updateSpool(created.spool.id, { weights });

    expect(spool).toMatchObject({ ...weights, remainingWeightG: 700 });
  });
});
