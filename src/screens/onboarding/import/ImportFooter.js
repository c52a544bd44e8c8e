import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { FooterNote } from '../../../components/FooterNote';

/** The Continue button of an import tab. It is disabled while there is a `disabledReason`. */
export function ImportFooter({ disabledReason, onContinue }) {
  // On a small phone the keyboard would hide the field's error.
  function handlePress() {
    Keyboard.dismiss();
    onContinue();
  }

  return (
    <>
      {disabledReason ? (
        <FooterNote>{disabledReason}</FooterNote>
      ) : (
        <FooterNote icon={ShieldCheck}>What you enter never leaves this phone</FooterNote>
      )}
      <Button label="Continue" disabled={Boolean(disabledReason)} onPress={handlePress} />
    </>
  );
}
