import { memo, useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { ChartArt } from '../../../components/art/ChartArt';
import { OfflineArt } from '../../../components/art/OfflineArt';
import { ErrorState } from '../../../components/ErrorState';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { StateView } from '../../../components/StateView';
import { selectChartIndicatorIds, selectChartType } from '../../../slices/chartSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { radius, spacing } from '../../../theme/metrics';
import { ChartCanvas } from './ChartCanvas';
import { createChartModel } from './chartModel';
import { ChartToolbar } from './ChartToolbar';
import { IndicatorChips } from './IndicatorChips';
import { useChartLevels } from './useChartLevels';
import { useLiveChart } from './useLiveChart';

// The height of a chart without indicator panes, so that the content below it stays in place while it loads.
const PLACEHOLDER_HEIGHT = 316;

/** The chart of `token` in the display currency, or in `quoteToken`. It extends over its parent's side padding. */
export const Chart = memo(function Chart({ token, quoteToken }) {
  const { chart, error, reload } = useLiveChart(token.priceId, quoteToken?.priceId);
  const levels = useChartLevels(token, quoteToken);
  const type = useSelector(selectChartType);
  const indicatorIds = useSelector(selectChartIndicatorIds);
  const model = useMemo(
    () => (chart?.candles.length ? createChartModel(chart, type, indicatorIds) : null),
    [chart, type, indicatorIds],
  );

  return (
    <View style={styles.chart}>
      <ChartToolbar interval={chart?.interval} intervals={chart?.intervals} />
      {model ? (
        <ChartCanvas model={model} levels={levels} />
      ) : (
        <View style={styles.placeholder}>
          <ChartPlaceholder isEmpty={chart !== null} error={error} onRetry={reload} />
        </View>
      )}
      <IndicatorChips />
    </View>
  );
});

function ChartPlaceholder({ isEmpty, error, onRetry }) {
  const { width } = useWindowDimensions();
  const isOffline = useSelector(selectIsOffline);
  if (isEmpty) {
    return <StateView art={<ChartArt />} title="No price history" message="No prices were recorded in this period." />;
  }
  if (isOffline) {
    return <StateView art={<OfflineArt />} title="You’re offline" message="The chart appears once you reconnect." />;
  }
  if (error) return <ErrorState title="The chart didn’t load" error={error} onRetry={onRetry} />;
  return (
    <View accessible role="progressbar" aria-label="Loading chart" style={styles.skeleton}>
      <SkeletonBlock width={width - 2 * spacing.lg} height={PLACEHOLDER_HEIGHT - 2 * spacing.sm} radius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  placeholder: { minHeight: PLACEHOLDER_HEIGHT },
  skeleton: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
