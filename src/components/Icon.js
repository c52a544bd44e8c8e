import { useTheme } from '../theme/useTheme';

/** A decorative lucide icon. `color` and `fill` are color names. */
export function Icon({ icon: LucideIcon, size = 22, color = 'text', fill, strokeWidth = 1.9 }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      strokeWidth={strokeWidth}
      aria-hidden
    />
  );
}
