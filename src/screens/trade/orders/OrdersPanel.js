import { useSelector } from 'react-redux';
import { ScreenBody } from '../../../components/ScreenBody';
import { SignInPrompt } from '../../../components/SignInPrompt';
import { selectIsSignedIn } from '../../../slices/accountSlice';
import { OrderBrowser } from './OrderBrowser';

export function OrdersPanel({ params, onChangeTab }) {
  const isSignedIn = useSelector(selectIsSignedIn);

  if (!isSignedIn) {
    return (
      <ScreenBody>
        <SignInPrompt
          title="Sign in to see your orders"
          message="Your limit orders follow your profile to any phone."
        />
      </ScreenBody>
    );
  }
  return <OrderBrowser params={params} onCreateOrder={() => onChangeTab('limit')} />;
}
