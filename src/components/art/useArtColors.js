import { useTheme } from '../../theme/useTheme';

/** The palette of the line art. `ink` is for details on gold, which stay dark in both themes. */
export function useArtColors() {
  const { colors, isDark } = useTheme();
  return {
    line: isDark ? colors.textSecondary : colors.text,
    face: isDark ? colors.surface : colors.background,
    side: isDark ? colors.inactive : colors.text,
    shadow: isDark ? colors.background : colors.surfaceStrong,
    gold: colors.accent,
    ink: colors.ink,
    paper: colors.paper,
  };
}
