import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { ANIMATION_MS } from '../../theme/metrics';
import { Pedestal } from './Pedestal';

const CHECK_LENGTH = 42;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function SuccessArt() {
  const hiddenLength = useSharedValue(CHECK_LENGTH);
  const checkProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.value }));

  useEffect(() => {
    hiddenLength.value = withDelay(ANIMATION_MS, withTiming(0, { duration: ANIMATION_MS }));
  }, [hiddenLength]);

  return (
    <Pedestal outline="M68 8a33 33 0 1 1 0 66 33 33 0 0 1 0-66z">
      <Circle cx={68} cy={41} r={27} />
      <AnimatedPath d="M55 42l9 9 18-19" strokeWidth={5} strokeDasharray={CHECK_LENGTH} animatedProps={checkProps} />
    </Pedestal>
  );
}
