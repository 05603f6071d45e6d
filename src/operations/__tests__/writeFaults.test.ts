import { InventoryError } from '../../domain/inventoryError';
import { captureError } from '../writeConfirmation';
import { startFixture } from './serverFixture';
import { WRITE_CASES } from './writeCases';

const SHORT_TIMEOUT_MS = 150;
const PROXY_PAGE = '<html><body>Bad gateway</body></html>';
const VALIDATION_BODY = { detail: [{ type: 'value_error', loc: ['body'], msg: 'Invalid' }] };

const createResponse = (status, body) => ({ kind: 'respond', status, body });

const UNKNOWN_OUTCOME_FAULTS = [
  ['a dropped connection', { kind: 'drop' }],
  ['a plain-text 500', createResponse(500, 'Internal Server Error')],
  ['an HTML 502', createResponse(502, PROXY_PAGE)],
  ['an HTML 200', createResponse(200, PROXY_PAGE)],
];

const REJECTION_FAULTS = [
  ['a 401', createResponse(401, 'Unauthorized')],
  ['a 404', createResponse(404, { message: 'No such record' })],
  ['a 422', createResponse(422, VALIDATION_BODY)],
];

function injectWriteFault(server, fault) {
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE']) {
    server.injectFault({ method, count: Infinity }, fault);
  }
}

describe.each(WRITE_CASES)('$name', ({ name, run, kind, readState, states }) => {
  const [initialState, expectedState] = states;
  let fixture;

  beforeEach(async () => {
    fixture = await startFixture();
  });

  const runWrite = (repository = fixture.repository, pendingAttempt = undefined) =>
    captureError(run(repository, fixture.details, pendingAttempt));
  const getError = (result) => (result instanceof InventoryError ? result : result.error);

  async function expectResendToApplyOnce(firstResult) {
    fixture.server.clearFaults();
    const result = await runWrite(fixture.repository, firstResult.pendingAttempt);
    expect([kind, 'exists']).toContain(result.kind);
    expect(readState(fixture.read)).toBe(expectedState);
  }

  test.each([...UNKNOWN_OUTCOME_FAULTS, ...REJECTION_FAULTS])(
    'reports %s before the write, and a resend applies it once',
    async (_faultName, fault) => {
      injectWriteFault(fixture.server, fault);
      const result = await runWrite();
      expect(getError(result)).toBeInstanceOf(InventoryError);
      expect(readState(fixture.read)).toBe(initialState);
      await expectResendToApplyOnce(result);
    },
  );

  test.each(UNKNOWN_OUTCOME_FAULTS)(
    'confirms the write after %s without a second request',
    async (_faultName, fault) => {
      injectWriteFault(fixture.server, { ...fault, afterApplying: true });
      expect(await runWrite()).toMatchObject({ kind });
      expect(readState(fixture.read)).toBe(expectedState);
      expect(fixture.listWrites()).toHaveLength(1);
    },
  );

  test.each([false, true])(
    'is applied once despite a timeout (applied: %s)',
    async (afterApplying) => {
      injectWriteFault(fixture.server, { kind: 'stall', afterApplying });
      const result = await runWrite(fixture.createRepository({ timeoutMs: SHORT_TIMEOUT_MS }));
      if (result.kind !== kind) {
        expect(getError(result).code).toBe('timeout');
        await expectResendToApplyOnce(result);
      }
      expect(readState(fixture.read)).toBe(expectedState);
    },
  );

  test('is not sent again when the server applied it and then became unreachable', async () => {
    const result = await runWrite(fixture.createDisconnectingRepository());
    expect(getError(result).code).toBe('unreachable');
    await expectResendToApplyOnce(result);
    expect(fixture.listWrites()).toHaveLength(1);
  });

  test('does not follow a redirect', async () => {
    const { server: otherServer } = await startFixture();
    otherServer.requests.length = 0;
    const headers = { location: `${otherServer.url}/api/v1/spool/1` };
    injectWriteFault(fixture.server, { ...createResponse(307, ''), headers });
    expect(getError(await runWrite()).code).toBe('redirect');
    expect(otherServer.requests).toEqual([]);
    expect(readState(fixture.read)).toBe(initialState);
  });

  // A measurement replaces the weight, and a deleted spool has none.
  if (!/^(measureSpool|markSpoolEmpty|deleteSpool)/.test(name)) {
    test('keeps what a printer logged after the screen loaded the spool', async () => {
      fixture.consumeAsPrinter(5);
      const refusalKinds = { logUsage: 'previewOutdated', undoWeightChange: 'changedSince' };
      expect(await runWrite()).toMatchObject({ kind: refusalKinds[name] ?? kind });
      expect(fixture.read('/spool/1').remaining_weight).toBe(795);
    });
  }
});
