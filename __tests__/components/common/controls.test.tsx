import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';
import { ScoreSlider } from '../../../src/components/common/ScoreSlider';

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ isBusy: true }, 0],
    [{ isDisabled: true }, 0],
  ])('with %j handles %i of 1 press', async (props, expectedCallCount) => {
    const onPress = jest.fn();
    await render(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('ScoreSlider', () => {
  it('reads as unanswered before a touch', async () => {
    await render(
      <ScoreSlider
        accessibilityLabel="Pain"
        score={null}
        onChange={jest.fn()}
      />,
    );

    expect(screen.getByLabelText('Pain')).toHaveAccessibilityValue({
      text: 'Not answered',
    });
  });

  it('reports a touch at 0 as an answer', async () => {
    const onChange = jest.fn();
    await render(
      <ScoreSlider
        accessibilityLabel="Pain"
        score={null}
        onChange={onChange}
      />,
    );

    await fireEvent(screen.getByLabelText('Pain'), 'slidingComplete', 0);

    expect(onChange).toHaveBeenCalledWith(0);
  });
});
