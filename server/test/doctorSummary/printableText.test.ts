import { expect, it } from 'vitest';
import { convertToPrintableText } from '../../src/modules/doctorSummary/printableText.ts';

it.each([
  'Crème brûlée, żółć, phở',
  'Пробиотик Ω-3',
  '½ scoop, 50 µg, 10⁹ CFU',
  '<b>(bold)</b> \\ "quoted"',
])('keeps %j unchanged', text => {
  expect(convertToPrintableText(text)).toBe(text);
});

it.each([
  ['Cafe\u0301', 'Café'],
  ['two\n\tlines', 'two lines'],
  ['ｚｉｎｃ', 'zinc'],
  ['\u202Ezinc\u200B', 'zinc'],
  ['正露丸 tablets', '[text in another script] tablets'],
  ['زيت النعناع', '[text in another script]'],
  ['Ouch 👩🏽‍⚕️🇫🇷!', 'Ouch [emoji]!'],
  ['Done ✓', 'Done [symbol]'],
])('converts %j to %j', (text, expectedText) => {
  expect(convertToPrintableText(text)).toBe(expectedText);
});
