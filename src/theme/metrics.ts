import type {TextStyle} from 'react-native';

export const GUTTER = 20;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const ICON_STROKE_WIDTH = 1.75;

export const RADII = {field: 16, card: 24, tile: 32, sheet: 37, pill: 999};

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  light: 'Figtree-Light',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
};

export const TEXT_VARIANTS = {
  title: {fontFamily: FONTS.semiBold, fontSize: 30, letterSpacing: -0.4},
  header: {fontFamily: FONTS.semiBold, fontSize: 21},
  section: {fontFamily: FONTS.semiBold, fontSize: 19},
  button: {fontFamily: FONTS.semiBold, fontSize: 17},
  label: {fontFamily: FONTS.semiBold, fontSize: 16},
  body: {fontFamily: FONTS.regular, fontSize: 16},
  chip: {fontFamily: FONTS.semiBold, fontSize: 14},
  caption: {fontFamily: FONTS.regular, fontSize: 13},
  numeral: {
    fontFamily: FONTS.light,
    fontSize: 56,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
