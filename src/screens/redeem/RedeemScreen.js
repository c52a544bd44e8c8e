import { useState } from 'react';
import { useSelector } from 'react-redux';
import { GiftArt } from '../../components/art/GiftArt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import { selectIsSignedIn } from '../../slices/accountSlice';
import { selectRedemption } from '../../slices/redemptionsSlice';
import { RedeemForm } from './RedeemForm';
import { RedemptionResult } from './RedemptionResult';

export function RedeemScreen() {
  const isSignedIn = useSelector(selectIsSignedIn);
  // Kept here, so that the code survives a failed payout and a sign-in.
  const [code, setCode] = useState('');
  const [redemptionId, setRedemptionId] = useState(null);
  const redemption = useSelector(state => selectRedemption(state, redemptionId));

  function renderBody() {
    if (!isSignedIn) {
      return (
        <SignInPrompt
          art={<GiftArt />}
          title="Sign in to redeem a code"
          message="Gift cards and promo codes pay real tokens straight to your wallet."
        />
      );
    }
    if (redemption) return <RedemptionResult redemption={redemption} onRetry={() => setRedemptionId(null)} />;
    return <RedeemForm code={code} onChangeCode={setCode} onRedeemed={setRedemptionId} />;
  }

  return (
    <Screen header={<ScreenHeader title="Redeem" />} isScrollable={false}>
      {renderBody()}
    </Screen>
  );
}
