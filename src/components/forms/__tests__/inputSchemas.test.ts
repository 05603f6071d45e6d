import { createI18n } from '../../../i18n/createI18n';
import { createExtraSchema } from '../extraSchema';
import { createNumberSchema, createTextSchema } from '../inputSchemas';

const { t } = createI18n('en');
const createContext = (stored, extraFields = []) => ({
  t,
  language: 'en' as const,
  stored,
  extraFields,
});

test('an untouched value passes although a typed one would not', () => {
  const context = createContext({ netWeightG: -5, name: 'x'.repeat(80), extra: {} });
  expect(createNumberSchema('netWeightG', context).parse('-5')).toBe(-5);
  expect(createTextSchema('name', context).parse('x'.repeat(80))).toHaveLength(80);
  expect(createNumberSchema('netWeightG', context).safeParse('-6').success).toBe(false);
});

test('an emoji counts as one character', () => {
  expect(createTextSchema('name', createContext(null)).safeParse('🧵'.repeat(64)).success).toBe(
    true,
  );
});

test('an extra value without a definition is kept', () => {
  const definition = {
    key: 'shop',
    name: 'Shop',
    type: 'text',
    unit: null,
    defaultValue: null,
    choices: [],
    isMultiChoice: false,
  };
  const context = createContext({ extra: { legacy: '{"a": 1}' } }, [definition]);
  expect(createExtraSchema(context).parse([['acme.example']])).toEqual({
    legacy: '{"a": 1}',
    shop: '"acme.example"',
  });
});
