const SHARED_COLORS = {
  hero: '#1E293B',
  heroTile: '#334155',
  heroText: '#FFFFFF',
  heroMuted: '#CBD5E1',
  heroAccent: '#8CE8A5',
  heroCaution: '#FBC968',
  /** Too light for text. */
  progress: '#43B05C',
  controlBorder: '#84968C',
  comparison: '#94A3B8',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F7FAF8',
  surface: '#FFFFFF',
  border: '#E1ECE5',
  text: '#0F172A',
  textMuted: '#556274',
  primary: '#1B7440',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F7E9',
  caution: '#92500A',
  cautionTint: '#FEF3DC',
  danger: '#B42318',
  dangerTint: '#FDE9E7',
  info: '#1D5BB8',
  infoTint: '#E6F0FD',
  neutralTint: '#EDF3EF',
  bloating: '#2E9550',
  gas: '#0E8F9B',
  pain: '#D2573F',
  energy: '#B97A0B',
  stool: '#9A6840',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
  raisedShadow: 'rgba(15, 23, 42, 0.18)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0D1512',
  surface: '#16211C',
  border: '#27362F',
  text: '#ECF4EF',
  textMuted: '#A0B2A8',
  primary: '#6EDC8C',
  onPrimary: '#08210F',
  primaryTint: '#1A3525',
  caution: '#F5C46B',
  cautionTint: '#3A2C12',
  danger: '#FCA59B',
  dangerTint: '#3F1D1A',
  info: '#9CC3FB',
  infoTint: '#172B47',
  neutralTint: '#202D27',
  bloating: '#5FCF84',
  gas: '#4CC6D2',
  pain: '#F28C76',
  energy: '#E9B44C',
  stool: '#C8966B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  raisedShadow: 'rgba(0, 0, 0, 0.45)',
};

/** The logo and illustrations, which are the same in both themes. */
export const BRAND_COLORS = {
  backdrop: '#14532D',
  ring: '#176236',
  disc: '#E3F7E9',
  sun: '#FBC968',
  leafDark: '#1B7440',
  leafMedium: '#2E9550',
  leafBright: '#43B05C',
  leafLight: '#5CC777',
};

export type Tone = 'primary' | 'caution' | 'danger' | 'info' | 'neutral';

/** Foreground and background pairs that meet a contrast of 4.5:1. */
export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
};
