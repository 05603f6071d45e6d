import * as fc from 'fast-check';

import {
  getCommentText,
  getPrinterLabel,
  setCommentText,
  setPrinterLabel,
  validateCommentText,
  validatePrinterLabel,
} from '../printerTag';

test.each([
  [null, null, null],
  ['Dried [twice]', null, 'Dried [twice]'],
  ['[printer:Voron 2.4]', 'Voron 2.4', null],
  ['Dried [printer:Voron 2.4]', 'Voron 2.4', 'Dried'],
  ['[Printer: MK4 ]\nDried', 'MK4', 'Dried'],
  ['Dried [printer:MK4] in May', 'MK4', 'Dried in May'],
  ['Dried [printer:]', null, 'Dried'],
])('%j has the label %j and the text %j', (comment, label, text) => {
  expect([getPrinterLabel(comment), getCommentText(comment)]).toEqual([label, text]);
});

test('setting a label replaces every earlier tag', () => {
  expect(setPrinterLabel('[printer:A] Dried [printer:B]', ' $& ')).toBe('Dried [printer:$&]');
});

test('clearing the label of a comment without text gives null', () => {
  expect(setPrinterLabel('[printer:MK4]', null)).toBeNull();
});

test('replacing the text keeps the tag', () => {
  expect(setCommentText('Dried [printer:MK4]', 'Brittle')).toBe('Brittle [printer:MK4]');
  expect(setCommentText('Dried [printer:MK4]', null)).toBe('[printer:MK4]');
});

test('setting and clearing a label restores the comment', () => {
  const texts = fc.string().filter((text) => text.trim() !== '');
  const labels = texts.filter((label) => validatePrinterLabel(label, null) === null);
  fc.assert(
    fc.property(texts, labels, (text, label) => {
      const comment = setPrinterLabel(text, label);
      expect(getPrinterLabel(comment)).toBe(label.trim());
      expect(setPrinterLabel(comment, null)).toBe(text);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [' ', 'empty'],
  ['MK4 [left]', 'brackets'],
  ['MK4', null],
  ['MK4S', 'tooLong'],
])('the label %j beside 1,010 characters of text gives %s', (label, expected) => {
  expect(validatePrinterLabel(label, `${'x'.repeat(1010)} [printer:A]`)).toBe(expected);
});

test('the tag counts toward the length of the text', () => {
  expect(validateCommentText('x'.repeat(1010), '[printer:MK4]')).toBeNull();
  expect(validateCommentText('x'.repeat(1011), '[printer:MK4]')).toBe('tooLong');
});

test('typed text cannot contain a tag', () => {
  expect(validateCommentText('See [printer:MK4]', null)).toBe('containsTag');
});
