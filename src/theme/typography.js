import {Platform} from 'react-native';

// Poppins has no Greek or Cyrillic glyphs. Phones substitute the system font; browsers need it named.
const resolveFamily = name =>
  Platform.select({web: `${name}, sans-serif`, default: name});

export const fonts = {
  regular: resolveFamily('Poppins-Regular'),
  medium: resolveFamily('Poppins-Medium'),
  semibold: resolveFamily('Poppins-SemiBold'),
  bold: resolveFamily('Poppins-Bold'),
};

export const typography = {
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 28},
  section: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24},
  cardTitle: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21},
  control: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 19},
  label: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18},
  meta: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  pill: {fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16},
  tab: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 16},
};

export const MAX_FONT_SCALE = 2;
