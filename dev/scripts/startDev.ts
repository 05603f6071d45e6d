import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createSampleInventory } from '../../src/demo/sampleInventory';
import { startFakeServer } from '../server/fakeServer';
import { generateInventory } from '../server/generateInventory';
import { spawnExpo } from './expoCli';

const optionsSchema = z.object({
  behavior: z.enum(['spoolman-0.27', 'spoolman-0.22', 'filaman']).default('spoolman-0.27'),
  spools: z.coerce.number().int().nonnegative().optional(),
  /** Where Metro listens. The fake server is always on loopback. */
  host: z.enum(['localhost', 'lan']).default('localhost'),
  port: z.coerce.number().int().default(8081),
  'server-port': z.coerce.number().int().default(7913),
});

async function startDev(): Promise<void> {
  const flags = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }] as const);
  const options = optionsSchema.parse(parseArgs({ options: Object.fromEntries(flags) }).values);
  const { behavior, spools, host, port, 'server-port': serverPort } = options;

  const inventory =
    spools === undefined ? createSampleInventory(Date.now()) : generateInventory(spools);
  const server = await startFakeServer({ behavior, inventory, port: serverPort });
  console.log(`
Fake server      ${server.url} (${behavior}, ${inventory.spools.length} spools)
Browser preview  http://localhost:${port}
On a phone       Install a development build (docs/building.md) and open it.
                 Android over USB reaches the fake after: adb reverse tcp:${serverPort} tcp:${serverPort}
                 Over Wi-Fi, start with: npm run dev -- --host lan
Ctrl-C stops both.
`);

  const metro = spawnExpo(
    ['start', 'dev', '--dev-client', '--host', host, '--port', String(port)],
    {
      EXPO_PUBLIC_FAKE_SERVER_URL: server.url,
      // The root tsconfig.json covers dev/, where the CLI would otherwise generate a second one.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  const [exitCode] = await once(metro, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
}

void startDev();
