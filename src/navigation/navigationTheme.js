import { useMemo } from 'react';
import { fonts } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const NAVIGATION_FONTS = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: { ...colors, card: colors.background, notification: colors.negative },
      fonts: NAVIGATION_FONTS,
    }),
    [colors, isDark],
  );
}
