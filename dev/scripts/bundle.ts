/** Exports the production bundles and fails if either contains development code. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev\/|src\/.*__tests__\/)/;
/** The dev entry's variable, the fakes' global and the tokens that the tests use. */
const DEVELOPMENT_STRINGS = ['FAKE_SERVER_URL', 'spoolsightFakes', 's3cret', 'Bearer abc'];

/** The Hermes compiler has no build for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(PROJECT_ROOT, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((name) => !name.endsWith('.map'));
  const bundle = await readFile(path.join(directory, `${bundleName}`));
  const sourceMap = await readFile(path.join(directory, `${bundleName}.map`), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const findings = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ];
  if (findings.length > 0)
    throw new Error(`The ${platform} bundle contains ${findings.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, none from dev/`,
  );
}

async function exportBundles(): Promise<void> {
  await runExpo([
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
  for (const platform of PLATFORMS) await checkBundle(platform);
}

void exportBundles();
