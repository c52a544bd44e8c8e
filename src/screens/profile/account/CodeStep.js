import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { signIn } from '../../../actions/accountActions';
import { Button } from '../../../components/Button';
import { CodeCells } from '../../../components/CodeCells';
import { FieldError } from '../../../components/FieldError';
import { FooterNote } from '../../../components/FooterNote';
import { Heading } from '../../../components/Heading';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { showToast } from '../../../components/Toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme/metrics';
import { getErrorMessage } from '../../../utils/errors';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;
const CODE_REFUSED_STATUS = 400;

export function CodeStep({ email, onChangeEmail, onSignedIn }) {
  const dispatch = useDispatch();
  const { accountApi, platform } = useServices();
  const cellsRef = useRef(null);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const now = useNow(1000);

  const verification = useAsyncAction(async enteredCode => {
    resend.clearError();
    try {
      await dispatch(signIn(email, enteredCode));
    } catch (error) {
      if (error.status === CODE_REFUSED_STATUS) {
        cellsRef.current?.shake();
        clearCode();
      }
      throw error;
    }
    platform.haptics.trigger('success');
    onSignedIn();
  });

  const resend = useAsyncAction(async () => {
    verification.clearError();
    await accountApi.requestSignInCode(email);
    setSentAt(Date.now());
    clearCode();
    showToast('New code sent');
  });

  function clearCode() {
    setCode('');
    cellsRef.current?.clear();
    cellsRef.current?.focus();
  }

  const lastError = verification.error ?? resend.error;
  const resendDelaySeconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000);
  const footer = (
    <>
      <FooterNote>Codes last 10 minutes. No email? Check spam.</FooterNote>
      <Button
        label="Continue"
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => verification.run(code)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader onBack={onChangeEmail} />} footer={footer}>
      <Heading title="Check your email" description={`Enter the code we sent to\n${email}`} align="center" />
      <CodeCells ref={cellsRef} label="Sign-in code" onChange={setCode} onFilled={verification.run} />
      <View style={styles.actions}>
        <View style={styles.error}>
          <FieldError>{lastError && getErrorMessage(lastError)}</FieldError>
        </View>
        {resendDelaySeconds > 0 ? (
          <Text variant="secondary" color="textSecondary" isTabular style={styles.countdown}>
            Resend code in {resendDelaySeconds}s
          </Text>
        ) : (
          <Button
            label="Resend code"
            variant="secondary"
            size="small"
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        )}
        <TextLink label="Use another email" onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.lg },
  countdown: { paddingVertical: spacing.sm },
  error: { minHeight: spacing.xl, maxWidth: '100%' },
});
