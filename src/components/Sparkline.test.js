import { buildSparklinePath } from './Sparkline';

test('draws no line for fewer than two prices', () => {
  expect(buildSparklinePath([null, null, 5], 60, 20)).toBeNull();
});

test('draws a flat series at half height', () => {
  const [, startY, , endY] = buildSparklinePath([5, 5], 60, 20).match(/[\d.]+/g);

  expect([startY, endY]).toEqual(['10', '10']);
});

test('breaks the line at a gap', () => {
  expect(buildSparklinePath([1, 2, null, 3, 4], 60, 20).match(/M/g)).toHaveLength(2);
});
