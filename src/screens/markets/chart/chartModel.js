import { INDICATORS } from './indicators';
import { MIN_VISIBLE_SLOT_COUNT } from './scales';

const PRICE_PANE_HEIGHT = 228;
const VOLUME_PANE_HEIGHT = 36;
const INDICATOR_PANE_HEIGHT = 84;
const LEGEND_LINE_HEIGHT = 14;

// The price axis spans at least 0.1% of the price, so that a flat series has a scale and rounding noise stays flat.
const MIN_RELATIVE_SPAN = 0.001;

/**
 * @typedef {object} Layer One path of one color. Its arrays have an entry per slot, null where nothing is drawn.
 * @property {'line' | 'area' | 'bars' | 'wicks'} shape
 * @property {string} color A color name.
 * @property {(number | null)[]} values
 * @property {(number | null)[]} [baseValues] The other edge of bars, wicks or an area; by default the pane's bottom.
 */

/** Splits `layer` into one layer for the rising candles and one for the falling candles. */
function splitByDirection(candles, layer) {
  const isRising = index => candles[index].close >= candles[index].open;
  return [
    { ...layer, color: 'chartUp', values: layer.values.map((value, index) => (isRising(index) ? value : null)) },
    { ...layer, color: 'chartDown', values: layer.values.map((value, index) => (isRising(index) ? null : value)) },
  ];
}

function createPriceLayers(candles, type) {
  const [opens, highs, lows, closes] = ['open', 'high', 'low', 'close'].map(field =>
    candles.map(candle => candle[field]),
  );
  if (type === 'line') {
    return [
      { shape: 'area', color: 'accent', opacity: 0.14, values: closes },
      { shape: 'line', color: 'text', strokeWidth: 1.8, values: closes },
    ];
  }
  return [
    ...splitByDirection(candles, { shape: 'wicks', values: highs, baseValues: lows }),
    ...splitByDirection(candles, { shape: 'bars', values: closes, baseValues: opens }),
  ];
}

function createVolumeLayers(candles) {
  const values = candles.map(candle => candle.volume || null);
  return splitByDirection(candles, { shape: 'bars', opacity: 0.3, values, baseValues: candles.map(() => 0) });
}

/** Returns a function that spreads one value per candle over one slot per period, leaving null in the gaps. */
function createSlotMapper({ candles, intervalSeconds }, firstTime, slotCount) {
  return function mapToSlots(values) {
    const slots = Array(slotCount).fill(null);
    candles.forEach((candle, index) => {
      slots[(candle.time - firstTime) / intervalSeconds] = values[index];
    });
    return slots;
  };
}

function createPanes(candles, type, indicatorIds, mapToSlots) {
  const closes = candles.map(candle => candle.close);
  const minSpan = closes.at(-1) * MIN_RELATIVE_SPAN;
  const mapLayers = layers =>
    layers.map(({ values, baseValues, ...style }) => ({
      ...style,
      values: mapToSlots(values),
      baseValues: baseValues && mapToSlots(baseValues),
    }));

  const pricePane = {
    id: 'price',
    height: PRICE_PANE_HEIGHT,
    paddingTop: LEGEND_LINE_HEIGHT,
    paddingBottom: 12,
    minSpan,
    layers: mapLayers(createPriceLayers(candles, type)),
    legends: [],
  };
  const volumePane = {
    id: 'volume',
    height: VOLUME_PANE_HEIGHT,
    paddingTop: 4,
    paddingBottom: 0,
    minSpan: Number.EPSILON,
    ticks: [],
    layers: mapLayers(createVolumeLayers(candles)),
    legends: [],
  };

  const panes = [pricePane, volumePane];
  for (const indicator of INDICATORS.filter(({ id }) => indicatorIds.includes(id))) {
    const layers = mapLayers(indicator.createLayers(closes));
    const title = [indicator.label, ...indicator.parameters].join(' ');
    const legend = { title, lines: layers.filter(layer => layer.shape === 'line') };
    if (indicator.pane) {
      const frame = { height: INDICATOR_PANE_HEIGHT, paddingTop: LEGEND_LINE_HEIGHT + 8, paddingBottom: 6 };
      panes.push({ id: indicator.id, ...frame, minSpan: minSpan / 10, layers, legends: [legend], ...indicator.pane });
    } else {
      pricePane.layers.push(...layers);
      pricePane.legends.push(legend);
      pricePane.paddingTop += LEGEND_LINE_HEIGHT;
    }
  }
  return panes;
}

/**
 * Converts a chart with at least one candle to plain data that the UI thread can draw. The horizontal axis has one
 * slot per interval, so a period without a candle stays empty.
 */
export function createChartModel(chart, type, indicatorIds) {
  const { candles, intervalSeconds, startTime, endTime } = chart;
  const firstTime = Math.min(startTime, candles[0].time);
  const countSlots = (fromTime, toTime) => Math.floor((toTime - fromTime) / intervalSeconds) + 1;
  // A tick can have opened a candle after `endTime`.
  const slotCount = countSlots(firstTime, Math.max(endTime, candles.at(-1).time));
  const mapToSlots = createSlotMapper(chart, firstTime, slotCount);
  const firstCandleIndex = countSlots(firstTime, candles[0].time) - 1;
  // A history that is shorter than the range fills the plot.
  const historySlotCount = Math.max(slotCount - firstCandleIndex, MIN_VISIBLE_SLOT_COUNT);
  const defaultSlotCount = Math.min(countSlots(startTime, endTime), historySlotCount);

  let height = 0;
  const panes = createPanes(candles, type, indicatorIds, mapToSlots).map(pane => {
    const top = height;
    height += pane.height;
    return { ...pane, top };
  });

  return {
    timeline: { firstTime, intervalSeconds, slotCount, defaultSlotCount, firstCandleIndex },
    slots: mapToSlots(candles),
    lastPrice: candles.at(-1).close,
    panes,
    height,
  };
}
