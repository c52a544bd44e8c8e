import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChipGroup } from '../../../components/ChipGroup';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  chartIntervalChanged,
  chartRangeChanged,
  chartTypeChanged,
  selectChartRange,
  selectChartType,
} from '../../../slices/chartSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

const RANGES = ['1D', '7D', '30D', '1Y'].map(range => ({ value: range, label: range }));

const INTERVAL_LABELS = {
  '5m': '5 minutes',
  '15m': '15 minutes',
  '30m': '30 minutes',
  '1h': '1 hour',
  '4h': '4 hours',
  '1d': '1 day',
  '1w': '1 week',
};

const TYPE_SWITCHES = {
  candles: { nextType: 'line', icon: ChartLine, label: 'Show line chart' },
  line: { nextType: 'candles', icon: ChartCandlestick, label: 'Show candles' },
};

/** `interval` and the range's `intervals` are undefined until the chart has loaded. */
export function ChartToolbar({ interval, intervals = [] }) {
  const dispatch = useDispatch();
  const range = useSelector(selectChartRange);
  const { nextType, icon, label } = TYPE_SWITCHES[useSelector(selectChartType)];
  // The sheet keeps its options while it closes, although the chart is already reloading.
  const [sheet, setSheet] = useState({ isVisible: false, options: [] });

  function openIntervalSheet() {
    setSheet({ isVisible: true, options: intervals.map(value => ({ value, label: INTERVAL_LABELS[value] })) });
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.ranges}>
        <ChipGroup options={RANGES} value={range} onChange={value => dispatch(chartRangeChanged(value))} />
      </View>
      {interval && (
        <Touchable
          aria-label={`Candle interval: ${INTERVAL_LABELS[interval]}`}
          style={styles.interval}
          onPress={openIntervalSheet}
        >
          <Text variant="secondary" weight="semibold">
            {interval}
          </Text>
          <Icon icon={ChevronDown} size={15} />
        </Touchable>
      )}
      <IconButton icon={icon} size={20} label={label} onPress={() => dispatch(chartTypeChanged(nextType))} />
      <OptionSheet
        {...sheet}
        title="Candle interval"
        value={interval}
        onChange={value => dispatch(chartIntervalChanged(value))}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: 5 },
  ranges: { flex: 1 },
  interval: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
