import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScoreSlider } from '../../../src/components/common/ScoreSlider';

describe('ScoreSlider', () => {
  async function renderSlider(score) {
    const onChange = jest.fn();
    await render(
      <ScoreSlider
        accessibilityLabel="Pain"
        score={score}
        onChange={onChange}
      />,
    );
    return { slider: screen.getByRole('slider', { name: 'Pain' }), onChange };
  }

  it('reads as unanswered before a touch', async () => {
    const { slider } = await renderSlider(null);

    expect(slider).toHaveAccessibilityValue({ text: 'Not answered' });
  });

  it('reports a touch at 0 as an answer', async () => {
    const { slider, onChange } = await renderSlider(null);
    const [nativeSlider] = slider.queryAll(({ type }) => type === 'RNCSlider');

    await fireEvent(nativeSlider, 'slidingComplete', 0);

    expect(onChange).toHaveBeenCalledWith(0);
  });

  it.each([
    ['increment', 4, 5],
    ['increment', 10, 10],
    ['decrement', 4, 3],
    ['decrement', null, 0],
  ])(
    'handles a screen reader’s %s at %s as %i',
    async (actionName, score, expectedScore) => {
      const { slider, onChange } = await renderSlider(score);

      await fireEvent(slider, 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onChange).toHaveBeenCalledWith(expectedScore);
    },
  );
});
