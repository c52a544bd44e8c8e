import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatSlotTime } from './axisLabels';
import { getX } from './scales';
import { Tag } from './Tag';
import { TIME_AXIS_HEIGHT } from './TimeAxis';

const LABEL_WIDTH = 96;

/** The crosshair's vertical line and its time, snapped to the slot under the pointer. */
export function TimeCrosshair({ timeline, plot: { xScale, width, legendIndex }, pointerIndex }) {
  const styles = useStyles();
  const x = useDerivedValue(() => getX(xScale.get(), pointerIndex.get() ?? legendIndex));
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(x.get() - LABEL_WIDTH / 2, 0, width - LABEL_WIDTH / 2) }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.label, labelStyle]}>
        <Tag color="ink" background="accent">
          {formatSlotTime(timeline, legendIndex)}
        </Tag>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: TIME_AXIS_HEIGHT,
    left: -0.5,
    width: 1,
    backgroundColor: colors.textSecondary,
    pointerEvents: 'none',
  },
  label: { position: 'absolute', bottom: 1, width: LABEL_WIDTH, alignItems: 'center', pointerEvents: 'none' },
}));
