import { BRAND_COLORS } from './colors';

// The logo's geometry in a 264-unit square, shared by the app and the icon generator.

export const STEM_PATH = 'M132 264C127 220 135 180 131 124';

/** One leaf, 100 units long, growing upward from the origin. */
export const LEAF_OUTLINE = 'M0 0C-30 -20 -32 -62 0 -100C32 -62 30 -20 0 0Z';
export const LEAF_VEINS = 'M0 -8V-80M0 -30L-13 -46M0 -46L12 -62';

export const LEAVES = [
  {
    transform: 'translate(130 233) rotate(-62) scale(1.02)',
    color: BRAND_COLORS.leafDark,
  },
  {
    transform: 'translate(132 219) rotate(60) scale(1.08)',
    color: BRAND_COLORS.leafMedium,
  },
  {
    transform: 'translate(131 175) rotate(-46) scale(0.94)',
    color: BRAND_COLORS.leafBright,
  },
  {
    transform: 'translate(133 161) rotate(42) scale(0.88)',
    color: BRAND_COLORS.leafLight,
  },
  {
    transform: 'translate(131 127) rotate(-3) scale(0.99)',
    color: BRAND_COLORS.leafMedium,
  },
];
