import { Notice } from '../../../components/Notice';
import { getQuoteKind } from '../../../ethereum/swapIntent';

const EXPLANATIONS = {
  wrap: 'Wrapping turns ETH into WETH, its token form. You can unwrap it one to one at any time.',
  unwrap: 'Unwrapping turns WETH, the token form of ETH, back into ETH one to one.',
};

/** Renders nothing unless the quote is between ether and WETH. */
export function WrapNotice({ quote }) {
  const explanation = EXPLANATIONS[getQuoteKind(quote)];
  return explanation ? <Notice tone="neutral">{explanation}</Notice> : null;
}
