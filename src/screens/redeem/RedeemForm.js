import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { redeemCode } from '../../actions/redemptionActions';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PasteLink } from '../../components/PasteLink';
import { ScreenBody } from '../../components/ScreenBody';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectActiveWallet } from '../../slices/walletsSlice';
import { fonts } from '../../theme/typography';
import { getErrorMessage } from '../../utils/errors';
import { shortenHex } from '../../utils/format';
import { CODE_LENGTH, formatCode, normalizeCode } from './codeInput';
import { GiftCard } from './GiftCard';

const MAX_INPUT_LENGTH = 40;
// Android's composing keyboards repeat letters when the value is rewritten, except in a password field.
const KEYBOARD_TYPE = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });

export function RedeemForm({ code, onChangeCode, onRedeemed }) {
  const dispatch = useDispatch();
  const wallet = useSelector(selectActiveWallet);
  const isOffline = useSelector(selectIsOffline);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const request = useAsyncAction(async () => onRedeemed(await dispatch(redeemCode(code))));
  // After a wipe from the lock screen, this screen renders without a wallet until it has closed.
  if (!wallet) return null;

  function changeCode(text) {
    request.clearError();
    onChangeCode(normalizeCode(text).slice(0, MAX_INPUT_LENGTH));
  }

  const canRedeem = code.length === CODE_LENGTH && !isOffline && !wallet.needsRestore;
  const lengthError = code.length > CODE_LENGTH ? `Too long. A code has ${CODE_LENGTH} letters and digits.` : null;
  const footer = <Button label="Redeem" disabled={!canRedeem} isLoading={request.isRunning} onPress={request.run} />;

  return (
    <ScreenBody footer={footer}>
      <OfflineBanner message="Redeeming needs a connection." />
      {!isKeyboardVisible && <GiftCard />}
      <TextField
        label="Code"
        value={formatCode(code)}
        hint={`${CODE_LENGTH} letters and digits`}
        error={request.error ? getErrorMessage(request.error) : lengthError}
        placeholder="XXXX XXXX XXXX"
        right={<PasteLink onPaste={changeCode} />}
        inputStyle={styles.code}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeCode}
        onSubmitEditing={canRedeem ? request.run : undefined}
      />
      <DetailRow label="Tokens go to" value={`${wallet.name} · ${shortenHex(wallet.address)}`} />
      {wallet.needsRestore && (
        <Notice title="This wallet’s key isn’t on this phone.">Restore it or switch wallets before you redeem.</Notice>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 18, letterSpacing: 1.5 },
});
