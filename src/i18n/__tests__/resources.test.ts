import { createI18n } from '../createI18n';
import { getMessages } from '../resources';

function listPlaceholders(messages, path = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${path}${key}: ${[...value.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort()}`]
      : listPlaceholders(value, `${path}${key}.`),
  );
}

test('German has the same keys and placeholders as English', () => {
  expect(listPlaceholders(getMessages('de')).sort()).toEqual(
    listPlaceholders(getMessages('en')).sort(),
  );
});

test.each([
  ['en', 1, '1 spool'],
  ['en', 5000, '5,000 spools'],
  ['de', 0, '0 Spulen'],
  ['de', 5000, '5.000 Spulen'],
])('%s pluralises and groups a count of %p', (language, count, expected) => {
  expect(createI18n(language).t('common.spoolCount', { count })).toBe(expected);
});

test('interpolated user text stays text', () => {
  const name = '<b> $t(common.save) {{name}}';
  expect(createI18n('en').t('common.createName', { name })).toBe(`Use “${name}”`);
});
