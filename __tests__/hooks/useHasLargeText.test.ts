import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useHasLargeText } from '../../src/hooks/useHasLargeText';

it.each([
  [320, 1, false],
  [390, 1.3, false],
  [360, 1.3, true],
  [430, 1.35, true],
])(
  'at width %i and font scale %f, returns %s',
  async (width, fontScale, expected) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = await renderHook(useHasLargeText);

    expect(result.current).toBe(expected);
  },
);
