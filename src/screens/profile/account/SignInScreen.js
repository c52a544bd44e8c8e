import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function closeScreen() {
    // The user may have left while the code was being checked.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!isCodeSent) return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
  return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} onSignedIn={closeScreen} />;
}
