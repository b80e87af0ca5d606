import { splitSentences } from '../../src/helpers/text';

it('does not split a sentence at a decimal point', () => {
  expect(splitSentences('Gas is down to 4.9. Keep going.')).toEqual([
    'Gas is down to 4.9.',
    'Keep going.',
  ]);
});
