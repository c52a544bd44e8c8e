import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { listTimeTicks } from './axisLabels';
import { AxisText } from './AxisText';
import { getX } from './scales';

export const TIME_AXIS_HEIGHT = 22;
const LABEL_WIDTH = 44;

export function TimeAxis({ timeline, plot }) {
  return (
    <View style={styles.axis}>
      {listTimeTicks(timeline, plot.labelXScale).map(({ slot, label }) => (
        <TimeLabel key={slot} slot={slot} label={label} xScale={plot.xScale} />
      ))}
    </View>
  );
}

const TimeLabel = memo(function TimeLabel({ slot, label, xScale }) {
  const positionStyle = useAnimatedStyle(() => {
    const left = getX(xScale.get(), slot) - LABEL_WIDTH / 2;
    return { opacity: left < 0 ? 0 : 1, transform: [{ translateX: left }] };
  });
  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <AxisText>{label}</AxisText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  axis: { height: TIME_AXIS_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  label: { position: 'absolute', top: 5, width: LABEL_WIDTH, alignItems: 'center' },
});
