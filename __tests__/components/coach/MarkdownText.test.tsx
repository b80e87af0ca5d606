import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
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

it('does not underline a link', async () => {
  await render(<MarkdownText text="[Read more](https://example.com)" />);

  expect(screen.getByText('Read more')).not.toHaveStyle({
    textDecorationLine: 'underline',
  });
});

it.each([
  ['Go **slow** now', 'Literata-Bold'],
  ['Go *slow* now', 'Literata-SemiBold'],
])('emphasizes %j by font family alone', async (text, fontFamily) => {
  await render(<MarkdownText text={text} />);

  expect(StyleSheet.flatten(screen.getByText('slow').props.style)).toEqual({
    fontFamily,
  });
});

it.each([
  ['3. Walk\n4. Rest\n   - Early', '3.Walk4.Rest•Early'],
  ['# Title\n\n> Quote\n\n```\nCode\n```', 'TitleQuoteCode'],
  ['| Food |\n| - |\n| Rice |', 'FoodRice'],
])('keeps the content of %j', async (text, expected) => {
  await render(<MarkdownText text={text} />);

  expect(screen.root).toHaveTextContent(expected);
});
