/** Android selects a custom font's weight by family name, so `fontWeight` is never set. */
export const FONTS = {
  regular: 'Literata-Regular',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Large variants stop growing at this size, so that a long word still fits a narrow screen. */
export const MAX_SCALED_FONT_SIZE = 40;
/** A fixed header grows less than content, as the system's navigation bars do. */
export const MAX_HEADER_FONT_SCALE = 1.3;
