import * as fc from 'fast-check';

import { createMimeRecord } from '../ndefRecord';
import { classifyTagContent } from '../tagContent';
import payloadCases from './fixtures/tagPayloads.json';

const OPENSPOOL_JSON = '{"protocol":"openspool","type":"PLA"}';

const createJsonRecord = (json) => createMimeRecord('application/json', json);
const createWellKnownRecord = (type, text) => ({ tnf: 1, type, payload: [...Buffer.from(text)] });

function createRecord(recordType, payload) {
  if (recordType === null) return { tnf: 0, type: '', payload: [] };
  if (recordType === 'text') return createWellKnownRecord('T', `\x02en${payload}`);
  return createMimeRecord(recordType, payload);
}

it.each(payloadCases)('classifies $name', ({ recordType, payload, expected }) => {
  expect(classifyTagContent([createRecord(recordType, payload)])).toMatchObject(expected);
});

it('classifies a tag without records as blank', () => {
  expect(classifyTagContent([])).toEqual({ kind: 'blank' });
});

it('distinguishes unreadable content from a blank tag', () => {
  expect(classifyTagContent(null)).toEqual({ kind: 'unreadable' });
});

it('classifies truncated JSON as damaged', () => {
  const record = createJsonRecord(OPENSPOOL_JSON.slice(0, 20));
  expect(classifyTagContent([record])).toEqual({ kind: 'damaged' });
});

it('finds the OpenSpool record after other records', () => {
  const records = [createRecord('text', 'SPOOL:4'), createJsonRecord(OPENSPOOL_JSON)];
  expect(classifyTagContent(records).kind).toBe('openSpool');
});

it('accepts a MIME parameter and a trailing string terminator', () => {
  const record = createMimeRecord('Application/JSON; charset=utf-8', `${OPENSPOOL_JSON}\0`);
  expect(classifyTagContent([record]).kind).toBe('openSpool');
});

it('reads a spool link from a URI record', () => {
  const record = createWellKnownRecord('U', '\x04nas.example/spool/show/12');
  expect(classifyTagContent([record])).toEqual({ kind: 'spoolReference', spoolId: 12 });
});

it('never takes random bytes for a spool', () => {
  const records = fc.record({
    tnf: fc.integer({ min: 0, max: 7 }),
    type: fc.constantFrom('T', 'U', 'application/json'),
    payload: fc.array(fc.integer({ min: 0, max: 255 })),
  });
  fc.assert(
    fc.property(fc.array(records), (message) => {
      expect(['blank', 'damaged', 'unrecognized']).toContain(classifyTagContent(message).kind);
    }),
    { seed: 1 },
  );
});
