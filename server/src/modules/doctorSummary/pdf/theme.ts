import { fileURLToPath } from 'node:url';

function getFontPath(fileName: string): string {
  return fileURLToPath(
    new URL(`../../../../assets/fonts/${fileName}`, import.meta.url),
  );
}

export const FONTS = {
  regular: getFontPath('Literata-Regular.ttf'),
  semiBold: getFontPath('Literata-SemiBold.ttf'),
};

/** The app's light theme (LOOK.md). */
export const COLORS = {
  text: '#0F172A',
  textMuted: '#556274',
  border: '#E1ECE5',
  background: '#F7FAF8',
  primary: '#1B7440',
  primaryTint: '#E3F7E9',
  stool: '#9A6840',
};

export const METRIC_COLORS = {
  bloating: '#2E9550',
  gas: '#0E8F9B',
  pain: '#D2573F',
  energy: '#B97A0B',
};

export const TONE_COLORS = {
  danger: { accent: '#B42318', tint: '#FDE9E7' },
  caution: { accent: '#92500A', tint: '#FEF3DC' },
  neutral: { accent: COLORS.textMuted, tint: '#EDF3EF' },
};

/** US Letter. Every length is in points. */
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_TOP = 90;
export const CONTENT_BOTTOM = 728;
export const COLUMN_GAP = 22;
