import { Notice } from '../../../components/Notice';
import { getToken } from '../../../ethereum/catalog';
import { calculateImpactLoss, hasHighImpact, hasSevereImpact } from '../../../ethereum/swapRules';
import { useFiatValue } from '../../../hooks/useFiatValue';
import { MISSING_VALUE } from '../../../utils/format';
import { formatPriceImpact } from './swapText';

/** Renders nothing unless the quote's price impact is above 5%. */
export function PriceImpactNotice({ quote }) {
  const lostValue = useFiatValue(getToken(quote.srcToken), calculateImpactLoss(quote));
  if (!hasHighImpact(quote)) {
    return null;
  }

  const isSevere = hasSevereImpact(quote);
  const loss = lostValue === MISSING_VALUE ? 'that much' : `about ${lostValue}`;
  return (
    <Notice
      tone={isSevere ? 'negative' : 'warning'}
      title={`${isSevere ? 'Very high' : 'High'} price impact: ${formatPriceImpact(quote)}.`}
    >
      You get {loss} less than at the market price.
    </Notice>
  );
}
