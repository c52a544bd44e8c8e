import { INDICATORS } from './indicators';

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

/** Returns a rising and a falling layer, each spanning from `getBaseValue(candle)` to `getValue(candle)`. */
function createDirectionalLayers(candles, style, getValue, getBaseValue) {
  return [true, false].map(isRising => ({
    ...style,
    color: isRising ? 'chartUp' : 'chartDown',
    values: candles.map(candle => (candle.close >= candle.open === isRising ? getValue(candle) : null)),
    baseValues: candles.map(getBaseValue),
  }));
}

function createPriceLayers(candles, type) {
  if (type === 'line') {
    const values = candles.map(candle => candle.close);
    return [
      { shape: 'area', color: 'accent', opacity: 0.14, values },
      { shape: 'line', color: 'text', strokeWidth: 1.8, values },
    ];
  }
  return [
    ...createDirectionalLayers(
      candles,
      { shape: 'wicks' },
      ({ high }) => high,
      ({ low }) => low,
    ),
    ...createDirectionalLayers(
      candles,
      { shape: 'bars' },
      ({ close }) => close,
      ({ open }) => open,
    ),
  ];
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
    layers: mapLayers(
      createDirectionalLayers(
        candles,
        { shape: 'bars', opacity: 0.3 },
        ({ volume }) => volume || null,
        () => 0,
      ),
    ),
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
  const { candles, intervalSeconds, startTime } = chart;
  const firstTime = Math.min(startTime, candles[0].time);
  const endTime = Math.max(chart.endTime, candles.at(-1).time);
  const countSlotsSince = time => Math.floor((endTime - time) / intervalSeconds) + 1;
  const mapToSlots = createSlotMapper(chart, firstTime, countSlotsSince(firstTime));

  let height = 0;
  const panes = createPanes(candles, type, indicatorIds, mapToSlots).map(pane => {
    const top = height;
    height += pane.height;
    return { ...pane, top };
  });

  return {
    timeline: {
      firstTime,
      intervalSeconds,
      slotCount: countSlotsSince(firstTime),
      rangeSlotCount: countSlotsSince(startTime),
    },
    slots: mapToSlots(candles),
    lastPrice: candles.at(-1).close,
    panes,
    height,
  };
}
