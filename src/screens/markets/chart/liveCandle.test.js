import { createTestChart } from '../../../../test/fakeMarketApi';
import { applyTick } from './liveCandle';

const chart = createTestChart([10, 12]);

test('a tick within the interval extends the last candle', () => {
  const { candles } = applyTick(applyTick(chart, 15, chart.endTime + 1), 9, chart.endTime + 2);

  expect(candles.slice(1)).toMatchObject([{ open: 10, high: 15, low: 9, close: 9 }]);
});

test('a tick after the interval opens a candle whose volume is not known yet', () => {
  const time = chart.endTime + chart.intervalSeconds;

  const { candles } = applyTick(chart, 13, time + 5);

  expect(candles.slice(2)).toEqual([{ time, open: 13, high: 13, low: 13, close: 13, volume: null }]);
});
