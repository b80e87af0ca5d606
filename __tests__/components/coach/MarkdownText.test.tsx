import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MarkdownText } from '../../../src/components/coach/MarkdownText';

it.each([
  'Text ![chart](https://example.com/chart.png)',
  'Text [![chart](https://example.com/chart.png)](https://example.com)',
  'Text ![chart][source]\n\n[source]: https://example.com/chart.png',
])('loads no image from %j', async text => {
  await render(<MarkdownText text={text} />);

  expect(screen.getByText('Text')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/Image|example\.com/);
});

it.each([
  ['[Read more](https://example.com)', 'Read more'],
  ['<https://example.com>', 'https://example.com'],
  ['[Read more ![chart](chart.png)](https://example.com)', 'Read more'],
])('opens no link from %j', async (text, label) => {
  await render(<MarkdownText text={text} />);

  await fireEvent.press(screen.getByText(label));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('sets bold text by font family alone', async () => {
  await render(<MarkdownText text="Go **slow** now" />);

  expect(screen.getByText('slow')).toHaveStyle({ fontFamily: 'Literata-Bold' });
  expect(screen.getByText('slow')).not.toHaveStyle({ fontWeight: 'bold' });
});

it.each([
  ['3. Walk\n4. Rest\n   - Early', '3.Walk4.Rest•Early'],
  ['# Title\n\n> Quote\n\n```\nCode\n```', 'TitleQuoteCode'],
  ['| Food |\n| - |\n| Rice |', 'FoodRice'],
])('keeps the content of %j', async (text, expected) => {
  await render(<MarkdownText text={text} />);

  expect(screen.root).toHaveTextContent(expected);
});
