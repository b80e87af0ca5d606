import { Dimensions, type TextProps } from 'react-native';

/** react-native-web sets `dir` on every outermost `Text` and on `TextInput`, and renders nested `Text` as `span`. */
const TEXT_SELECTOR =
  '[dir], [dir] span[class*="r-fontSize"], [dir] span[style*="font-size"]';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React ancestors. */
function getMaxMultiplier(element: HTMLElement): number {
  const [, elementFiber] = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  ) as [string, Fiber];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Imitates a phone's system text size, which browsers do not apply to pixel sizes. */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  function scaleNewText(): void {
    const elements = [
      ...document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ].filter(element => !scaledElements.has(element));
    for (const element of elements) {
      const multiplier = Math.min(fontScale, getMaxMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
      scaledElements.add(element);
    }
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleNewText).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
