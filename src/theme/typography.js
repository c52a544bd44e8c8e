// iOS resolves a font by its PostScript name and Android by its file name; these values are both.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_FONT_SCALE = 1.6;

export const textVariants = {
  balance: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  amount: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
};
