/**
 * Replays exchanges recorded on Spoolman 0.27.1, Spoolman 0.22.1 and FilaMan 3.17.1 with its
 * Spoolman API plugin 1.2.12. Each file starts from an empty database and holds one exchange a line,
 * normalised as in `normalizeValue`. `/info` keeps `version` and `db_type`, and a 422 entry keeps
 * `type`, `loc` and `msg`. An exchange without `response` is compared by status only.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startFakeServer } from '../fakeServer';

const FIXTURE_DIRECTORY = join(__dirname, 'recorded');

function readExchanges(behavior, fileName) {
  const text = readFileSync(join(FIXTURE_DIRECTORY, behavior, fileName), 'utf8');
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function normalizeValue(value, startTime) {
  if (typeof value === 'number') return Math.round(value * 1000) / 1000;
  const isTimestamp = typeof value === 'string' && /^\d{4}-.*Z$/.test(value);
  const time = isTimestamp ? Date.parse(value) : NaN;
  return time >= startTime - 1000 && time <= Date.now() ? '<now>' : value;
}

async function readBody(response, startTime) {
  const text = await response.text();
  const contentType = response.headers.get('content-type');
  if (contentType === 'application/json') {
    return JSON.parse(text, (_key, value) => normalizeValue(value, startTime));
  }
  return contentType === 'text/html' ? '<html>' : text || null;
}

describe.each(['spoolman-0.27', 'spoolman-0.22', 'filaman'])('fake server as %s', (behavior) => {
  let server;
  beforeEach(async () => {
    server = await startFakeServer({ behavior });
  });
  afterEach(() => server.close());

  it.each(readdirSync(join(FIXTURE_DIRECTORY, behavior)))('reproduces %s', async (fileName) => {
    const startTime = Date.now();
    for (const exchange of readExchanges(behavior, fileName)) {
      const response = await fetch(server.url + exchange.path, {
        method: exchange.method,
        body: JSON.stringify(exchange.body),
      });
      const body = await readBody(response, startTime);

      expect({
        ...exchange,
        status: response.status,
        totalCount: response.headers.get('x-total-count') ?? undefined,
        response: 'response' in exchange ? body : undefined,
      }).toEqual(exchange);
    }
  });
});
