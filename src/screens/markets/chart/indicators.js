import { bb, ema, macd, rsi, sma } from 'indicatorts';

const MA_PERIOD = 20;
const EMA_PERIOD = 9;
const BOLLINGER_PERIOD = 20;
const RSI_PERIOD = 14;
const MACD_PERIODS = { fast: 12, slow: 26, signal: 9 };

/** indicatorts returns partial results before a full period, and NaN for the RSI of a flat series. Both become null. */
function maskUndefinedValues(values, period) {
  return values.map((value, index) => (index >= period - 1 && Number.isFinite(value) ? value : null));
}

function createLine(values, period, color) {
  return { shape: 'line', color, values: maskUndefinedValues(values, period) };
}

function createBollingerLayers(closes) {
  const bands = bb(closes, { period: BOLLINGER_PERIOD });
  const [upper, middle, lower] = [bands.upper, bands.middle, bands.lower].map(values =>
    createLine(values, BOLLINGER_PERIOD, 'chartViolet'),
  );
  const band = { shape: 'area', color: 'chartViolet', opacity: 0.07, values: upper.values, baseValues: lower.values };
  return [band, upper, { ...middle, opacity: 0.5 }, lower];
}

function createMacdLayers(closes) {
  const { macdLine, signalLine } = macd(closes, MACD_PERIODS);
  const signal = createLine(signalLine, MACD_PERIODS.slow + MACD_PERIODS.signal - 1, 'accent');
  const histogram = signal.values.map((value, index) => (value === null ? null : macdLine[index] - value));
  const bars = { shape: 'bars', opacity: 0.5, baseValues: closes.map(() => 0) };
  return [
    { ...bars, color: 'chartUp', values: histogram.map(value => (value > 0 ? value : null)) },
    { ...bars, color: 'chartDown', values: histogram.map(value => (value < 0 ? value : null)) },
    createLine(macdLine, MACD_PERIODS.slow, 'chartBlue'),
    signal,
  ];
}

/** An indicator with `pane` is drawn below the prices with those options; the others overlay the prices. */
export const INDICATORS = [
  {
    id: 'ma',
    label: 'MA',
    name: 'Moving average',
    parameters: [MA_PERIOD],
    createLayers: closes => [createLine(sma(closes, { period: MA_PERIOD }), MA_PERIOD, 'accent')],
  },
  {
    id: 'ema',
    label: 'EMA',
    name: 'Exponential moving average',
    parameters: [EMA_PERIOD],
    createLayers: closes => [createLine(ema(closes, { period: EMA_PERIOD }), EMA_PERIOD, 'chartBlue')],
  },
  {
    id: 'bollinger',
    label: 'BOLL',
    name: 'Bollinger bands',
    parameters: [BOLLINGER_PERIOD, 2],
    createLayers: createBollingerLayers,
  },
  {
    id: 'rsi',
    label: 'RSI',
    name: 'Relative strength index',
    parameters: [RSI_PERIOD],
    createLayers: closes => [createLine(rsi(closes, { period: RSI_PERIOD }), RSI_PERIOD + 1, 'chartViolet')],
    pane: { domain: [0, 100], ticks: [30, 70] },
  },
  {
    id: 'macd',
    label: 'MACD',
    name: 'Moving average convergence divergence',
    parameters: Object.values(MACD_PERIODS),
    createLayers: createMacdLayers,
    pane: { ticks: [0] },
  },
];
