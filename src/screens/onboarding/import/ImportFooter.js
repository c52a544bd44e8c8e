import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../../components/Button';
import { FooterNote } from '../../../components/FooterNote';

/** The Continue button of an import tab. It is disabled while there is a `disabledReason`. */
export function ImportFooter({ disabledReason, onContinue }) {
  return (
    <>
      {disabledReason ? (
        <FooterNote>{disabledReason}</FooterNote>
      ) : (
        <FooterNote icon={ShieldCheck}>What you enter never leaves this phone</FooterNote>
      )}
      <Button label="Continue" disabled={Boolean(disabledReason)} onPress={onContinue} />
    </>
  );
}
