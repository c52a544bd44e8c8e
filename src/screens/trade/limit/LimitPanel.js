import { useSelector } from 'react-redux';
import { ScreenBody } from '../../../components/ScreenBody';
import { SignInPrompt } from '../../../components/SignInPrompt';
import { selectIsSignedIn } from '../../../slices/accountSlice';
import { LimitForm } from './LimitForm';

export function LimitPanel({ pair, prefill, onChangePair, onChangeTab }) {
  const isSignedIn = useSelector(selectIsSignedIn);

  if (!isSignedIn) {
    return (
      <ScreenBody>
        <SignInPrompt
          title="Sign in to place limit orders"
          message="Name your price and Koban trades when the market gets there. Your tokens stay in your wallet until then."
        />
      </ScreenBody>
    );
  }

  // Route parameters outlive a change of pair, and their base units mean nothing for other tokens.
  const isPrefillForPair = prefill?.srcToken === pair.srcToken.address && prefill.dstToken === pair.dstToken.address;
  return (
    <LimitForm
      pair={pair}
      prefill={isPrefillForPair ? prefill : undefined}
      onChangePair={onChangePair}
      onPlaced={() => onChangeTab('orders')}
    />
  );
}
