import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/useTheme';

export function SkeletonBlock({ width, height, radius = 6 }) {
  const { Skeleton } = useServices().platform;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Skeleton
      layout={[{ width, height, borderRadius: radius }]}
      boneColor={colors.surfaceStrong}
      highlightColor={colors.surface}
      isAnimated={!isMotionReduced}
    />
  );
}
