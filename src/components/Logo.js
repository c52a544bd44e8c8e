import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

export function Logo({ height = 34 }) {
  const { colors } = useTheme();
  return (
    <Svg width={height * 0.74} height={height} viewBox="0 0 37 50" fill="none" stroke={colors.ink} aria-hidden>
      <Rect x={1.5} y={1.5} width={34} height={47} rx={17} fill={colors.accent} strokeWidth={2.6} />
      <Path d="M13.5 15v20M24.5 15 14 25l10.5 10" strokeWidth={3.4} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
