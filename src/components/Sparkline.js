import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { selectPrice, selectSparkline } from '../slices/pricesSlice';
import { useTheme } from '../theme/useTheme';
import { getChangeColor } from '../utils/format';

const STROKE_WIDTH = 1.6;
const STROKE_COLORS = { positive: 'chartUp', negative: 'chartDown', textSecondary: 'textSecondary' };

// The height spans at least 1% of the price, so that a stablecoin's noise does not look like a large move.
const MIN_RELATIVE_SPAN = 0.01;

/** Returns the path through `prices`, broken at each null, or null when there are fewer than two prices. */
export function buildSparklinePath(prices, width, height) {
  const knownPrices = prices.filter(Number.isFinite);
  if (knownPrices.length < 2) return null;

  const minPrice = Math.min(...knownPrices);
  const maxPrice = Math.max(...knownPrices);
  const margin = Math.max(0, maxPrice * MIN_RELATIVE_SPAN - (maxPrice - minPrice)) / 2;
  const scaleX = scaleLinear([0, prices.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const scaleY = scaleLinear([minPrice - margin, maxPrice + margin], [height - STROKE_WIDTH, STROKE_WIDTH]);
  return line((_price, index) => scaleX(index), scaleY)
    .defined(Number.isFinite)
    .curve(curveMonotoneX)(prices);
}

/** The token's last 24 hours, ending at its live price. */
export function Sparkline({ priceId, width, height }) {
  const { colors } = useTheme();
  const closes = useSelector(state => selectSparkline(state, priceId));
  const quote = useSelector(state => selectPrice(state, priceId));
  const path = closes && buildSparklinePath([...closes, quote?.price ?? null], width, height);
  const stroke = colors[STROKE_COLORS[getChangeColor(quote?.change24h)]];

  return (
    <Svg width={width} height={height} aria-hidden>
      {path && <Path d={path} fill="none" stroke={stroke} strokeWidth={STROKE_WIDTH} strokeLinecap="round" />}
    </Svg>
  );
}
