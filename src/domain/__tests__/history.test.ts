import { buildSpool } from '../../../dev/testing/recordBuilders';
import { addHistoryEntry, listSpoolHistory } from '../history';
import { createWeightChange, getWeightState } from '../weightChange';

function createHistory(spools) {
  return spools
    .map((spool, recordedAt) => ({
      recordedAt,
      action: { kind: 'markedEmpty' },
      change: createWeightChange(getWeightState(spool), spool),
    }))
    .reduce(addHistoryEntry, []);
}

test('a spool keeps its 20 newest entries', () => {
  const history = createHistory(Array(25).fill(buildSpool()));
  expect([history.length, history[0].recordedAt, history.at(-1).recordedAt]).toEqual([20, 24, 5]);
});

test('the whole history keeps 500 entries', () => {
  expect(createHistory(Array.from({ length: 510 }, (_, id) => buildSpool({ id })))).toHaveLength(
    500,
  );
});

test('a spool that reuses an id does not inherit its entries', () => {
  const history = createHistory([buildSpool({ registeredAt: 1000 })]);
  expect(listSpoolHistory(history, buildSpool({ registeredAt: 2000 }))).toEqual([]);
});
