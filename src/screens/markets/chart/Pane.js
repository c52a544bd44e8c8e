import { useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatPrice } from '../../../utils/format';
import { listValueTicks } from './axisLabels';
import { RULE_HEIGHT } from './HorizontalRule';
import { LayerPath } from './LayerPath';
import { LevelLines } from './LevelLines';
import { PaneLegend } from './PaneLegend';
import { createYScale } from './scales';
import { ValueCrosshair } from './ValueCrosshair';
import { ValueLine } from './ValueLine';

/** One horizontal section of the chart, with its own value axis. */
export function Pane({ pane, plot, levels }) {
  const styles = useStyles();
  const { xScale, width } = plot;
  const levelPrices = useMemo(() => levels.map(level => level.price), [levels]);
  const yScale = useDerivedValue(() => createYScale(pane, xScale.get(), levelPrices));
  const labelYScale = createYScale(pane, plot.labelXScale, levelPrices);
  const isIndicator = pane.id !== 'price' && pane.id !== 'volume';
  const lineProps = { yScale, paneHeight: pane.height, plotWidth: width };

  function isUnderTag(value) {
    return pane.id === 'price' && Math.abs(value - plot.lastPrice) * labelYScale.pixelsPerUnit < RULE_HEIGHT;
  }

  return (
    <View style={[styles.pane, { height: pane.height }]}>
      {isIndicator && <View style={styles.divider} />}
      {listValueTicks(pane, labelYScale).map(({ value, label }) => (
        <ValueLine key={label} variant="tick" value={value} label={isUnderTag(value) ? '' : label} {...lineProps} />
      ))}
      <Svg width={width} height={pane.height} style={styles.layers}>
        {pane.layers.map((layer, index) => (
          <LayerPath key={`${index} ${layer.shape} ${layer.color}`} layer={layer} xScale={xScale} yScale={yScale} />
        ))}
      </Svg>
      <PaneLegend pane={pane} index={plot.legendIndex} lastPrice={plot.lastPrice} />
      <LevelLines levels={levels} labelYScale={labelYScale} {...lineProps} />
      {pane.id === 'price' && (
        <ValueLine variant="lastPrice" value={plot.lastPrice} label={formatPrice(plot.lastPrice)} {...lineProps} />
      )}
      <ValueCrosshair pane={pane} plot={plot} yScale={yScale} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pane: { overflow: 'hidden', pointerEvents: 'none' },
  divider: { height: 1, backgroundColor: colors.border },
  layers: { position: 'absolute' },
}));
