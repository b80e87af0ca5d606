import { BRAND_COLORS } from '../src/constants/colors';
import {
  LEAF_OUTLINE,
  LEAF_VEINS,
  LEAVES,
  STEM_PATH,
} from '../src/constants/sprig';

/** Continues the stem past the bottom of the sprig's 264-unit square. */
const STEM_EXTENSION_PATH = 'M132 263C134 282 134 330 132 400';
/** The side of an app icon's visible square, in the sprig's units. */
const ICON_SPAN = 296;
/** An adaptive icon's layer is 108 dp, of which a launcher shows 72. Round masks need more margin. */
const ADAPTIVE_SPAN = (ICON_SPAN + 40) * (108 / 72);

/** Each leaf is lighter than in the logo, for contrast with the dark backdrop. */
const ICON_LEAF_COLORS = {
  [BRAND_COLORS.leafDark]: '#5CC777',
  [BRAND_COLORS.leafMedium]: '#8CE8A5',
  [BRAND_COLORS.leafBright]: '#BDF2CB',
  [BRAND_COLORS.leafLight]: '#E3F7E9',
};

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawLeaves(getColor: (color: string) => string, veins = ''): string {
  return LEAVES.map(
    ({ transform, color }) =>
      `<g transform="${transform}"><path d="${LEAF_OUTLINE}" fill="${getColor(color)}"/>${veins}</g>`,
  ).join('');
}

/** Returns a square SVG of `span` units, centered on the sprig. */
function buildSvg(span: number, content: string): string {
  const origin = 132 - span / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${span} ${span}">${content}</svg>`;
}

function clipToCircle(radius: number, content: string): string {
  return `<clipPath id="disc"><circle cx="132" cy="132" r="${radius}"/></clipPath><g clip-path="url(#disc)">${content}</g>`;
}

function fillCanvas(paint: string): string {
  return `<circle cx="132" cy="132" r="${ADAPTIVE_SPAN}" fill="${paint}"/>`;
}

const backdrop =
  `<linearGradient id="backdrop" gradientUnits="userSpaceOnUse" x1="0" y1="-24" x2="0" y2="288">` +
  `<stop stop-color="${BRAND_COLORS.leafDark}"/><stop offset="1" stop-color="${BRAND_COLORS.backdrop}"/>` +
  `</linearGradient>${fillCanvas('url(#backdrop)')}`;

function drawSun(centerX: number, centerY: number, color: string): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="26" fill="${color}"/>`;
}

const iconSprig =
  drawSun(212, 52, BRAND_COLORS.sun) +
  drawStroke(STEM_PATH + STEM_EXTENSION_PATH, '#8CE8A5', 6) +
  drawLeaves(
    color => ICON_LEAF_COLORS[color] ?? color,
    drawStroke(LEAF_VEINS, BRAND_COLORS.leafDark, 2.5),
  );

const monochromeSprig =
  '<mask id="sprig">' +
  drawSun(212, 52, 'white') +
  drawStroke(STEM_PATH + STEM_EXTENSION_PATH, 'white', 8) +
  drawLeaves(() => 'white', drawStroke(LEAF_VEINS, 'black', 3.5)) +
  `</mask><g mask="url(#sprig)">${fillCanvas('white')}</g>`;

const logo = clipToCircle(
  132,
  fillCanvas(BRAND_COLORS.disc) +
    drawSun(207, 66, BRAND_COLORS.sun) +
    drawStroke(STEM_PATH, BRAND_COLORS.leafDark, 5) +
    drawLeaves(
      color => color,
      `<g opacity="0.55">${drawStroke(LEAF_VEINS, BRAND_COLORS.disc, 2)}</g>`,
    ),
);

export const ARTWORK = {
  appIcon: buildSvg(ICON_SPAN, backdrop + iconSprig),
  roundIcon: buildSvg(366, clipToCircle(168, backdrop + iconSprig)),
  adaptiveBackground: buildSvg(ADAPTIVE_SPAN, backdrop),
  adaptiveForeground: buildSvg(ADAPTIVE_SPAN, iconSprig),
  adaptiveMonochrome: buildSvg(ADAPTIVE_SPAN, monochromeSprig),
  notificationIcon: buildSvg(
    270,
    `<g transform="translate(0 -17)">${drawStroke(STEM_PATH, 'white', 14)}${drawLeaves(() => 'white')}</g>`,
  ),
  logo: buildSvg(264, logo),
  /** Android's splash icon is 288 dp, and the logo takes half of it. */
  paddedLogo: buildSvg(528, logo),
};
