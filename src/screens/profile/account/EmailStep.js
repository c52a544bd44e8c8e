import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { FooterNote } from '../../../components/FooterNote';
import { Heading } from '../../../components/Heading';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { getErrorMessage } from '../../../utils/errors';
import { ProfileBenefits } from './ProfileBenefits';

const MAX_EMAIL_LENGTH = 320;

export function EmailStep({ initialEmail, onCodeSent }) {
  const { accountApi } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [text, setText] = useState(initialEmail);
  const email = text.trim().toLowerCase();

  const codeRequest = useAsyncAction(async () => {
    await accountApi.requestSignInCode(email);
    onCodeSent(email);
  });

  function changeText(nextText) {
    setText(nextText);
    codeRequest.clearError();
  }

  const footer = (
    <>
      <FooterNote icon={ShieldCheck}>Your keys never leave this phone.</FooterNote>
      <Button label="Send code" disabled={isOffline} isLoading={codeRequest.isRunning} onPress={codeRequest.run} />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <OfflineBanner message="Signing in needs a connection." />
      <Heading title="Sign in or sign up" description="No password. We’ll email you a code." />
      <TextField
        label="Email"
        value={text}
        error={codeRequest.error && getErrorMessage(codeRequest.error)}
        placeholder="name@example.com"
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onChangeText={changeText}
        onSubmitEditing={codeRequest.run}
      />
      <ProfileBenefits />
    </Screen>
  );
}
