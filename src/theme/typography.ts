import type {TextStyle} from 'react-native';

/** Each family is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  numeral: 'BarlowSemiCondensed-SemiBold',
} as const;

export const TEXT_STYLES = {
  title: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34},
  subtitle: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  detail: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19},
  detailStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17},
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export function getNumeralStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONTS.numeral,
    fontSize,
    lineHeight: Math.round(1.15 * fontSize),
    fontVariant: ['tabular-nums'],
  };
}
