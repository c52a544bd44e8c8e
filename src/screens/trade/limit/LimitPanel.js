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
  return <LimitForm pair={pair} prefill={prefill} onChangePair={onChangePair} onPlaced={() => onChangeTab('orders')} />;
}
