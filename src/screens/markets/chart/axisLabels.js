import { scaleLinear, scaleTime, scaleUtc } from 'd3-scale';
import { formatCompactFiat, formatPrice, MISSING_VALUE } from '../../../utils/format';
import { formatPriceDifference } from '../priceDifference';
import { getValue } from './scales';

const DAY_SECONDS = 86_400;
const VALUE_TICK_COUNT = 5;
const MIN_TIME_TICK_SPACING = 56;

/** Daily and weekly candles start at midnight UTC, which is the previous date in western time zones. */
function createTimeScale({ intervalSeconds }) {
  return intervalSeconds >= DAY_SECONDS ? scaleUtc() : scaleTime();
}

function getSlotDate({ firstTime, intervalSeconds }, index) {
  return new Date((firstTime + index * intervalSeconds) * 1000);
}

function formatDate(timeline, date, specifier) {
  return createTimeScale(timeline).tickFormat(0, specifier)(date);
}

export function formatSlotTime(timeline, index) {
  const specifier = timeline.intervalSeconds >= DAY_SECONDS ? '%b %-d, %Y' : '%b %-d, %H:%M';
  return formatDate(timeline, getSlotDate(timeline, index), specifier);
}

/** Names the largest unit that starts at `date`: a year, a month, a day or else the time. */
function formatTimeTick(timeline, date) {
  const [year, month, day, time] = formatDate(timeline, date, '%Y %b %-d %H:%M').split(' ');
  if (time !== '00:00') return time;
  if (day !== '1') return `${month} ${day}`;
  return month === 'Jan' ? year : month;
}

/** Returns `{ slot, label }` for round times in the visible slots. `slot` may be fractional. */
export function listTimeTicks(timeline, xScale) {
  const slotRange = [xScale.firstIndex, xScale.lastIndex];
  const scale = createTimeScale(timeline)
    .domain(slotRange.map(index => getSlotDate(timeline, index)))
    .range(slotRange);
  const isCrowded = dates =>
    dates
      .slice(1)
      .some((date, index) => (scale(date) - scale(dates[index])) * xScale.slotWidth < MIN_TIME_TICK_SPACING);

  // d3 treats the count as a hint, and can return more than twice as many ticks.
  const dates = [6, 5, 4, 3, 2].map(count => scale.ticks(count)).find(candidates => !isCrowded(candidates)) ?? [];
  return dates.map(date => ({ slot: scale(date), label: formatTimeTick(timeline, date) }));
}

/** Returns `{ value, label }` for the pane's fixed ticks, or else for round prices in its visible span. */
export function listValueTicks(pane, yScale) {
  if (pane.ticks) return pane.ticks.map(value => ({ value, label: String(value) }));
  const scale = scaleLinear().domain([Math.max(0, getValue(yScale, yScale.height)), yScale.topValue]);
  const formatTick = scale.tickFormat(VALUE_TICK_COUNT);
  return scale.ticks(VALUE_TICK_COUNT).map(value => ({ value, label: formatTick(value) }));
}

/** Formats a value of the pane `paneId`. A difference of prices gets the decimals of `lastPrice`. */
export function formatPaneValue(paneId, value, { lastPrice, currency }) {
  if (value == null) return MISSING_VALUE;
  if (paneId === 'volume') return formatCompactFiat(value, currency);
  if (paneId === 'rsi') return value.toFixed(1);
  return paneId === 'macd' ? formatPriceDifference(value, lastPrice) : formatPrice(value);
}
