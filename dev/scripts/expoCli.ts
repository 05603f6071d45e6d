import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Starts the Expo CLI so that it needs no account and no network. */
export function spawnExpo(
  parameters: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

export async function runExpo(parameters: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(parameters), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${parameters.join(' ')} exited with code ${exitCode}`);
}
