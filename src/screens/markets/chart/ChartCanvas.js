import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import { formatPrice } from '../../../utils/format';
import { CandleLegend, describeSlot } from './CandleLegend';
import { HistoryStartNote } from './HistoryStartNote';
import { Pane } from './Pane';
import { getSlotIndex, getX } from './scales';
import { TimeAxis } from './TimeAxis';
import { TimeCrosshair } from './TimeCrosshair';
import { useChartGesture } from './useChartGesture';
import { useMirroredValue } from './useMirroredValue';
import { useViewport } from './useViewport';

const AXIS_CHARACTER_WIDTH = 7;
const AXIS_PADDING = 14;
const MIN_AXIS_CHARACTER_COUNT = 7;
const NO_LEVELS = [];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Draws `model` across the screen. `levels` are `{ id, label, price, tone }` lines in the price pane. */
export function ChartCanvas({ model, levels }) {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const { timeline } = model;
  const axisCharacterCount = Math.max(formatPrice(model.lastPrice).length, MIN_AXIS_CHARACTER_COUNT);
  const plotWidth = useWindowDimensions().width - axisCharacterCount * AXIS_CHARACTER_WIDTH - AXIS_PADDING;

  const viewport = useViewport(timeline, plotWidth);
  const { xScale, labelXScale } = viewport;
  const pointer = useSharedValue(null);
  const gesture = useChartGesture(viewport, pointer, timeline.slotCount, plotWidth);
  const pointerIndex = useDerivedValue(() => pointer.get() && getSlotIndex(xScale.get(), pointer.get().x));
  const selectedIndex = useMirroredValue(pointerIndex, null);
  const legendIndex = selectedIndex ?? labelXScale.lastIndex;
  const plot = { width: plotWidth, xScale, labelXScale, pointer, legendIndex, lastPrice: model.lastPrice };

  useEffect(() => {
    if (selectedIndex !== null) haptics.trigger('selection');
  }, [selectedIndex, haptics]);

  function stepCrosshair({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    pointer.set({ x: getX(xScale.get(), legendIndex + step), y: -1 });
  }

  return (
    <View>
      <CandleLegend model={model} index={legendIndex} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS maps role="slider" to no trait, so VoiceOver could not step through the candles.
          accessibilityRole="adjustable"
          aria-label="Price chart"
          aria-valuetext={describeSlot(model, legendIndex)}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepCrosshair}
        >
          {model.panes.map(pane => (
            <Pane key={pane.id} pane={pane} plot={plot} levels={pane.id === 'price' ? levels : NO_LEVELS} />
          ))}
          <HistoryStartNote timeline={timeline} plot={plot} />
          <TimeAxis timeline={timeline} plot={plot} />
          {selectedIndex !== null && <TimeCrosshair timeline={timeline} plot={plot} pointerIndex={pointerIndex} />}
        </View>
      </GestureDetector>
      {viewport.isMoved && (
        <IconButton icon={RotateCcw} size={16} label="Reset chart view" style={styles.reset} onPress={viewport.reset} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reset: { position: 'absolute', right: spacing.sm, bottom: 0, borderRadius: 22, backgroundColor: colors.surface },
}));
