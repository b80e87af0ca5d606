import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from '../../../src/components/common/Button';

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
