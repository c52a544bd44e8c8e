import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { NetworkFeeRow } from '../../../components/NetworkFeeRow';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { getQuoteKind } from '../../../ethereum/swapIntent';
import { MISSING_VALUE } from '../../../utils/format';
import { RouteSheet } from './RouteSheet';
import {
  formatMinReceived,
  formatPriceImpact,
  formatRate,
  formatSlippage,
  getPriceImpactColor,
  summarizeRoutes,
} from './swapText';

/** The figures of a quote. Without one, the same rows hold placeholders, so the form keeps its layout. */
export function QuoteDetails({ quote, isLoading, feeWei, slippageBps, onEditSlippage }) {
  const [isRateInverted, setIsRateInverted] = useState(false);
  const [isRouteVisible, setIsRouteVisible] = useState(false);
  const placeholder = isLoading ? <SkeletonBlock width={96} height={14} /> : MISSING_VALUE;

  const rateRow = quote ? (
    <DetailRow
      label="Rate"
      value={formatRate(quote, isRateInverted)}
      icon={Repeat}
      onPress={() => setIsRateInverted(!isRateInverted)}
    />
  ) : (
    <DetailRow label="Rate" value={placeholder} />
  );
  const feeRow =
    feeWei === undefined ? <DetailRow label="Network fee" value={placeholder} /> : <NetworkFeeRow feeWei={feeWei} />;

  if (quote && getQuoteKind(quote) !== 'swap') {
    return (
      <Card>
        {rateRow}
        {feeRow}
      </Card>
    );
  }

  return (
    <Card>
      {rateRow}
      <DetailRow label="Minimum received" value={quote ? formatMinReceived(quote, slippageBps) : placeholder} />
      <DetailRow
        label="Price impact"
        value={quote ? formatPriceImpact(quote) : placeholder}
        valueColor={quote ? getPriceImpactColor(quote) : 'text'}
      />
      <DetailRow label="Slippage" value={formatSlippage(slippageBps)} icon={ChevronRight} onPress={onEditSlippage} />
      {feeRow}
      {quote ? (
        <>
          <DetailRow
            label="Route"
            value={summarizeRoutes(quote)}
            icon={ChevronRight}
            onPress={() => setIsRouteVisible(true)}
          />
          <RouteSheet quote={quote} isVisible={isRouteVisible} onClose={() => setIsRouteVisible(false)} />
        </>
      ) : (
        <DetailRow label="Route" value={placeholder} />
      )}
    </Card>
  );
}
