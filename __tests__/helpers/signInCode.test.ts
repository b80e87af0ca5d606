import { parseCodeInput } from '../../src/helpers/signInCode';

it.each([
  ['123', '12', '123'],
  ['1', '12', '1'],
  ['12a', '12', '12'],
  ['123 456', '', '123456'],
  ['１２３４５６', '', '123456'],
  ['Your code is 123-456. It works for 10 minutes.', '', '123456'],
  ['98123 456', '98', '123456'],
  ['1234567', '123456', '123456'],
])('parses "%s" after "%s" as "%s"', (text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
