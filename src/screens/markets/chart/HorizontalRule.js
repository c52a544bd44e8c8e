import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

export const RULE_HEIGHT = 18;

/**
 * A line across the plot at the shared value `y`, with `children` laid over it. Outside the pane the line is hidden,
 * and so are the children unless `isPinned` keeps them at the pane's edge.
 */
export function HorizontalRule({ y, paneHeight, plotWidth, color, dashPattern, isPinned = false, children }) {
  const { colors } = useTheme();
  const halfHeight = RULE_HEIGHT / 2;

  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(y.get(), -RULE_HEIGHT, paneHeight + RULE_HEIGHT) - halfHeight }],
  }));
  const childrenStyle = useAnimatedStyle(() => {
    const pinnedY = clamp(y.get(), halfHeight, paneHeight - halfHeight);
    return { opacity: isPinned || pinnedY === y.get() ? 1 : 0, transform: [{ translateY: pinnedY - halfHeight }] };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.row, lineStyle]}>
        <Svg width={plotWidth} height={RULE_HEIGHT}>
          <Line x2={plotWidth} y1={halfHeight} y2={halfHeight} stroke={colors[color]} strokeDasharray={dashPattern} />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.row, childrenStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: RULE_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});
