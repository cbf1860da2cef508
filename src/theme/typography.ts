/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.extraBold, fontSize: 42, lineHeight: 52, letterSpacing: -1},
  amount: {fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8},
  title: {fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4},
  section: {fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2},
  button: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  control: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19},
  secondaryStrong: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18},
  secondary: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
