import { ExplainedRow } from './ExplainedRow';
import { formatMinReceived, formatSlippage } from './swapText';

export function MinReceivedRow({ quote, slippageBps }) {
  return (
    <ExplainedRow
      label="Minimum received"
      value={formatMinReceived(quote, slippageBps)}
      explanation={`The quote less your ${formatSlippage(slippageBps)} slippage. If you would get any less, the swap fails and you keep your tokens.`}
    />
  );
}
