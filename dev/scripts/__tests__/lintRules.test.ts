import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from '../expoCli';

/** Lints `code` as if it were the file at `filePath`, and returns each finding's line and rule. */
function lintCode(filePath, lines) {
  const parameters = ['eslint', '--format', 'json', '--stdin', '--stdin-filename', filePath];
  const { stdout } = spawnSync('npx', parameters, {
    cwd: PROJECT_ROOT,
    input: lines.join('\n'),
    encoding: 'utf8',
  });
  return JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => `${line} ${ruleId}`);
}

test('APIs that Hermes lacks are rejected', () => {
  const lines = [
    'export const sorted = [2, 1].toSorted();',
    'export const groups = Object.groupBy([1], String);',
    "export const rules = new Intl.PluralRules('en');",
    "export const order = 'a'.localeCompare('b');",
  ];
  expect(lintCode('src/domain/example.ts', lines)).toEqual(
    [1, 2, 3, 4].map((line) => `${line} no-restricted-properties`),
  );
});

test('imports against the layer order are rejected', () => {
  const lines = [
    "import '../../dev/fakes/memoryStorage';",
    "import '../services/native/unavailableBilling';",
    "import '../components/layout/Card';",
    "import '../navigation/tabs';",
    "import '../domain/limits';",
  ];
  expect(lintCode('src/stores/example.ts', lines)).toEqual(
    [1, 2, 3, 4].map((line) => `${line} import/no-restricted-paths`),
  );
});

test('colour and text literals are rejected in components', () => {
  const lines = ["export const color = '#FF0000';", 'export const text = <>Hello</>;'];
  expect(lintCode('src/components/Example.tsx', lines)).toEqual([
    '1 no-restricted-syntax',
    '2 no-restricted-syntax',
  ]);
});
