import { nodeFetch } from '../../../dev/testing/nodeFetch';
import { logUsage } from '../logUsage';
import { measureSpool } from '../measureSpool';
import { undoWeightChange } from '../undoWeightChange';
import { startFixture } from './serverFixture';

const createGramInput = (value) => ({ amount: { value, unit: 'g' } });
const createDrop = (afterApplying) => ({ kind: 'drop', afterApplying });

describe('logUsage', () => {
  test.each(['spoolman-0.27', 'filaman'])('confirms an overuse on %s', async (behavior) => {
    const { server, repository, details } = await startFixture(behavior);
    server.injectFault({ method: 'PUT' }, createDrop(true));
    expect(await logUsage(repository, details, createGramInput(900))).toMatchObject({
      kind: 'recorded',
      spool: { remainingWeightG: 0 },
    });
  });

  test('confirms a usage on a FilaMan spool that has only a remaining weight', async () => {
    const { server, repository } = await startFixture('filaman');
    server.request('POST', '/spool', { filament_id: 1, remaining_weight: 500 });
    server.injectFault({ method: 'PUT' }, createDrop(true));
    expect(
      await logUsage(repository, await repository.getSpool(2), createGramInput(120)),
    ).toMatchObject({
      kind: 'recorded',
      spool: { remainingWeightG: 380 },
    });
  });

  test('returns the current spool when the usage did not arrive', async () => {
    const { server, repository, details } = await startFixture();
    server.injectFault({ method: 'PUT' }, createDrop(false));
    expect(await logUsage(repository, details, createGramInput(120))).toMatchObject({
      kind: 'unconfirmed',
      spool: { remainingWeightG: 800 },
    });
  });

  test('reports the earlier amount and sends nothing when the user changed it', async () => {
    const { repository, details, ...fixture } = await startFixture();
    const first = await logUsage(
      fixture.createDisconnectingRepository(),
      details,
      createGramInput(120),
    );
    expect(first).toMatchObject({ kind: 'unconfirmed', spool: null });
    expect(
      await logUsage(repository, details, createGramInput(100), first.pendingAttempt),
    ).toMatchObject({
      kind: 'earlierAttemptRecorded',
      amount: { value: 120, unit: 'g' },
      spool: { remainingWeightG: 680 },
    });
    expect(fixture.listWrites()).toHaveLength(1);
  });

  test('does not resend while a printer obscures whether the usage arrived', async () => {
    const { repository, details, ...fixture } = await startFixture();
    const input = createGramInput(120);
    const first = await logUsage(fixture.createDisconnectingRepository(), details, input);
    fixture.consumeAsPrinter(5);
    expect(await logUsage(repository, details, input, first.pendingAttempt)).toMatchObject({
      kind: 'ambiguous',
      consumedG: 125,
      spool: { remainingWeightG: 675 },
    });
    expect(fixture.listWrites()).toHaveLength(1);
  });

  test('undo keeps what a printer logged between the refetch and the usage', async () => {
    const { repository, details, ...fixture } = await startFixture();
    const racingRepository = fixture.createRepository({
      fetchFunction(url, init) {
        if (url.endsWith('/use')) fixture.consumeAsPrinter(5);
        return nodeFetch(url, init);
      },
    });
    const { change } = await logUsage(racingRepository, details, createGramInput(120));
    expect((await undoWeightChange(repository, change)).record.remainingWeightG).toBe(795);
  });

  describe('when the HTTP stack sends the request twice', () => {
    async function fetchUsageTwice(url, init) {
      if (url.endsWith('/use')) await nodeFetch(url, init);
      return nodeFetch(url, init);
    }

    test.each([
      ['spoolman-0.27', 120, 680],
      ['spoolman-0.27', 500, 300],
      ['filaman', 120, 680],
      ['filaman', 500, 300],
    ])('%s counts %p g once', async (behavior, amountG, expectedWeightG) => {
      const { createRepository, details, read } = await startFixture(behavior);
      await logUsage(
        createRepository({ fetchFunction: fetchUsageTwice }),
        details,
        createGramInput(amountG),
      );
      expect(read('/spool/1').remaining_weight).toBe(expectedWeightG);
    });

    test('a failed correction is unconfirmed and shows the current weight', async () => {
      const { createRepository, details, server } = await startFixture();
      server.injectFault({ method: 'PATCH' }, createDrop(false));
      const repository = createRepository({ fetchFunction: fetchUsageTwice });
      expect(await logUsage(repository, details, createGramInput(120))).toMatchObject({
        kind: 'unconfirmed',
        spool: { remainingWeightG: 560 },
      });
    });
  });

  test('rejects with notFound for a deleted spool', async () => {
    const { server, repository, details } = await startFixture();
    server.request('DELETE', '/spool/1');
    await expect(logUsage(repository, details, createGramInput(120))).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('measureSpool', () => {
  const INPUT = { grossWeightG: 600 };

  test('follows a response that differs from the preview with a PATCH', async () => {
    const { server, repository, details, read, listWrites } = await startFixture();
    const body = { ...read('/spool/1'), remaining_weight: 330 };
    server.injectFault({ method: 'PUT' }, { kind: 'respond', status: 200, body });
    expect((await measureSpool(repository, details, INPUT)).spool.remainingWeightG).toBe(350);
    expect(listWrites()[1].body).toEqual({
      initial_weight: 1000,
      spool_weight: 250,
      remaining_weight: 350,
      last_used: expect.any(String),
    });
  });

  test('reports a weight that the server does not keep', async () => {
    const { server, repository, details, read } = await startFixture();
    server.injectFault({ count: 3 }, { kind: 'respond', status: 200, body: read('/spool/1') });
    expect((await measureSpool(repository, details, INPUT)).kind).toBe('notStored');
  });

  test('a resend returns the change of the first attempt, so that it can be undone', async () => {
    const { repository, details, ...fixture } = await startFixture();
    const first = await measureSpool(fixture.createDisconnectingRepository(), details, INPUT);
    const { change } = await measureSpool(repository, details, INPUT, first.pendingAttempt);
    expect(change).toMatchObject({
      before: { remainingWeightG: 800 },
      after: { remainingWeightG: 350 },
    });
  });
});
