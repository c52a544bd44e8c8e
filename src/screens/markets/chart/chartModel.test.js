import fc from 'fast-check';
import { createTestChart } from '../../../../test/fakeMarketApi';
import { formatPaneValue, listTimeTicks, listValueTicks } from './axisLabels';
import { createChartModel } from './chartModel';
import { INDICATORS } from './indicators';
import { buildLayerPath } from './layerPaths';
import { createXScale, createYScale, getY } from './scales';

const PLOT_WIDTH = 320;
const ALL_INDICATOR_IDS = INDICATORS.map(indicator => indicator.id);
const DEFAULT_VIEWPORT = { slotCount: 49, endOffset: 0 };

/** Returns everything that the canvas would draw for `closes`, by pane. */
function drawChart(closes, { type = 'candles', viewport = DEFAULT_VIEWPORT, levelPrices = [] } = {}) {
  const model = createChartModel(createTestChart(closes), type, ALL_INDICATOR_IDS);
  const xScale = createXScale(viewport, model.timeline.slotCount, PLOT_WIDTH);
  const panes = model.panes.map(pane => {
    const yScale = createYScale(pane, xScale, levelPrices);
    const paths = pane.layers.map(layer => buildLayerPath(layer, xScale, yScale));
    const legendValues = pane.legends.flatMap(({ lines }) =>
      lines.map(({ values }) => formatPaneValue(pane.id, values[xScale.lastIndex], model)),
    );
    return [pane.id, { yScale, paths, legendValues, ticks: listValueTicks(pane, yScale) }];
  });
  return { ...Object.fromEntries(panes), timeTicks: listTimeTicks(model.timeline, xScale) };
}

const closesArbitrary = fc
  .tuple(
    fc.array(fc.option(fc.oneof(fc.constant(1), fc.double({ min: 0.001, max: 1000, noNaN: true }))), {
      maxLength: 120,
      size: 'max',
    }),
    fc.constantFrom(1e-12, 1e-7, 1, 2900, 1e11),
  )
  .map(([factors, magnitude]) => factors.map(factor => factor && factor * magnitude))
  .filter(closes => closes.some(Boolean));

const optionsArbitrary = fc.record({
  type: fc.constantFrom('candles', 'line'),
  viewport: fc.record({
    slotCount: fc.double({ min: 0, max: 500, noNaN: true }),
    endOffset: fc.double({ min: -50, max: 200, noNaN: true }),
  }),
});

test('no series or viewport yields NaN, an infinity or an undefined value', () => {
  fc.assert(
    fc.property(closesArbitrary, optionsArbitrary, (closes, options) => {
      const serializeLeaf = (_key, value) => (typeof value === 'object' ? value : String(value));
      expect(JSON.stringify(drawChart(closes, options), serializeLeaf)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('a flat series lies inside the price axis', () => {
  const { ticks } = drawChart(Array(60).fill(2900)).price;

  expect([ticks[0].value < 2900, ticks.at(-1).value > 2900]).toEqual([true, true]);
});

test('a flat series has no RSI', () => {
  expect(drawChart(Array(60).fill(2900)).rsi.legendValues).toEqual(['—']);
});

test('a single candle is drawn at the width of one slot', () => {
  const [, width] = drawChart([2900]).price.paths[2].match(/h([\d.]+)/);

  expect(Number(width)).toBeLessThan(PLOT_WIDTH / DEFAULT_VIEWPORT.slotCount);
});

test('the line does not bridge a gap', () => {
  const [, linePath] = drawChart([1, 2, null, null, 3, 4], { type: 'line' }).price.paths;

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('the axis of a very low price has no exponent', () => {
  const labels = drawChart([1.2e-7, 1.3e-7]).price.ticks.map(tick => tick.label);

  expect(labels).toContain('0.000000120');
});

test('the moving average starts with its twentieth candle', () => {
  const closes = Array.from({ length: 20 }, (_, index) => index + 1);

  expect(drawChart(closes.slice(0, 19)).price.legendValues[0]).toBe('—');
  expect(drawChart(closes).price.legendValues[0]).toBe('10.500');
});

test('the price axis extends to a near level but not to a distant one', () => {
  const { yScale } = drawChart([2800, 2900], { levelPrices: [2990, 9000] }).price;

  expect([getY(yScale, 2990) > 0, getY(yScale, 9000) > 0]).toEqual([true, false]);
});
