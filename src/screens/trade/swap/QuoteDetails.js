import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { ETHER } from '../../../ethereum/catalog';
import { getQuoteKind } from '../../../ethereum/swapIntent';
import { useFiatValue } from '../../../hooks/useFiatValue';
import { MISSING_VALUE } from '../../../utils/format';
import { formatFee } from '../../../utils/transactionText';
import { ExplainedRow } from './ExplainedRow';
import { MinReceivedRow } from './MinReceivedRow';
import { RouteSheet } from './RouteSheet';
import { formatPriceImpact, formatRate, formatSlippage, getPriceImpactColor, summarizeRoutes } from './swapText';

/** The figures of a quote. Without one, the same rows hold placeholders, so the form keeps its layout. */
export function QuoteDetails({ quote, isLoading, feeWei, slippageBps, onEditSlippage }) {
  const [isRateReversed, setIsRateReversed] = useState(false);
  const [isRouteVisible, setIsRouteVisible] = useState(false);
  const slippageRow = (
    <DetailRow label="Slippage" value={formatSlippage(slippageBps)} icon={ChevronRight} onPress={onEditSlippage} />
  );

  if (!quote) {
    const placeholder = isLoading ? <SkeletonBlock width={96} height={14} /> : MISSING_VALUE;
    return (
      <Card>
        <DetailRow label="Rate" value={placeholder} />
        <DetailRow label="Minimum received" value={placeholder} />
        <DetailRow label="Price impact" value={placeholder} />
        {slippageRow}
        <DetailRow label="Network fee" value={placeholder} />
        <DetailRow label="Route" value={placeholder} />
      </Card>
    );
  }

  const rateRow = (
    <DetailRow
      label="Rate"
      value={formatRate(quote, isRateReversed)}
      icon={Repeat}
      onPress={() => setIsRateReversed(!isRateReversed)}
    />
  );

  if (getQuoteKind(quote) !== 'swap') {
    return (
      <Card>
        {rateRow}
        <FeeRow feeWei={feeWei} />
      </Card>
    );
  }

  return (
    <Card>
      {rateRow}
      <MinReceivedRow quote={quote} slippageBps={slippageBps} />
      <ExplainedRow
        label="Price impact"
        value={formatPriceImpact(quote)}
        valueColor={getPriceImpactColor(quote)}
        explanation="How far your own trade moves the price against you. It grows with the amount, and the quote already includes it."
      />
      {slippageRow}
      <FeeRow feeWei={feeWei} />
      <DetailRow
        label="Route"
        value={summarizeRoutes(quote)}
        icon={ChevronRight}
        onPress={() => setIsRouteVisible(true)}
      />
      <RouteSheet quote={quote} isVisible={isRouteVisible} onClose={() => setIsRouteVisible(false)} />
    </Card>
  );
}

function FeeRow({ feeWei }) {
  const fiatValue = useFiatValue(ETHER, feeWei);
  if (feeWei === undefined) {
    return <DetailRow label="Network fee" value={MISSING_VALUE} />;
  }
  return (
    <ExplainedRow
      label="Network fee"
      value={fiatValue === MISSING_VALUE ? formatFee(feeWei) : fiatValue}
      explanation={`About ${formatFee(feeWei)}, paid to the Ethereum network. Koban adds no fee of its own.`}
    />
  );
}
