import {
  DARK_COLORS,
  LIGHT_COLORS,
  TONE_COLORS,
} from '../../src/constants/colors';
import { METRICS } from '../../src/constants/metrics';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  return color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    )
    .reduce(
      (sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index],
      0,
    );
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textMuted', 'primary', 'caution', 'danger', 'info'],
    ['background', 'surface'],
  ),
  ...listPairs(
    ['heroText', 'heroMuted', 'heroAccent', 'heroCaution'],
    ['hero', 'heroTile'],
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
    listPairs([foreground, 'textMuted'], [background]),
  ),
  ['onPrimary', 'primary'],
  ['textMuted', 'border'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)(
    'gives %s text on %s a contrast of 4.5:1',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([...METRICS, 'controlBorder', 'stool'])(
    'gives %s graphics on a card a contrast of 3:1',
    colorName => {
      expect(
        getContrastRatio(colors[colorName], colors.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
