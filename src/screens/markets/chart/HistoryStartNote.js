import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';
import { formatSlotTime } from './axisLabels';
import { AxisText } from './AxisText';
import { getX } from './scales';

const MIN_EMPTY_WIDTH = 150;

/** Explains the empty space before the first candle, where that space is wide enough for the text. */
export function HistoryStartNote({ timeline, plot }) {
  const styles = useStyles();
  const emptyWidth = Math.min(getX(plot.labelXScale, timeline.firstCandleIndex - 0.5), plot.width);
  if (emptyWidth < MIN_EMPTY_WIDTH) return null;

  return (
    <View style={[styles.emptySpace, { width: emptyWidth }]}>
      <View style={styles.note}>
        <AxisText>This chart starts on</AxisText>
        <AxisText color="text" weight="semibold">
          {formatSlotTime(timeline, timeline.firstCandleIndex)}
        </AxisText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  emptySpace: { position: 'absolute', top: 56, alignItems: 'center', pointerEvents: 'none' },
  note: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
}));
