import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_MS, radius } from '../theme/metrics';

const THUMB_TRAVEL = 18;

/** Draws a switch. The row around it handles presses and carries the role. */
export function Toggle({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_MS }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inactive },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.paper },
}));
