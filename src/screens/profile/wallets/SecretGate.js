import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionError } from '../../../components/ActionError';
import { ShieldArt } from '../../../components/art/ShieldArt';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCaptureBlock } from '../../../hooks/useCaptureBlock';
import { useServices } from '../../../hooks/useServices';
import { useUnlock } from '../../../hooks/useUnlock';
import { spacing } from '../../../theme/metrics';

const PRECAUTIONS = [
  { icon: EyeOff, text: 'Make sure nobody can see your screen.' },
  { icon: Pencil, text: 'Copy it onto paper, not into a note or a photo.' },
  { icon: MessageCircleOff, text: 'Anyone who asks you for it is trying to steal from you.' },
];

/**
 * Shows precautions and asks for the PIN, then renders `children(secret)`. The secret is discarded as soon as the app
 * enters the background.
 */
export function SecretGate({ walletId, title, secretName, children }) {
  const { appState } = useServices().platform;
  const { requestSecret } = useUnlock();
  const [secret, setSecret] = useState(null);
  useCaptureBlock();

  useEffect(() => appState.subscribe(state => state === 'background' && setSecret(null)), [appState]);

  const reveal = useAsyncAction(async () => {
    setSecret(await requestSecret(walletId, { reason: `Show your ${secretName}` }));
  });

  if (secret) {
    return children(secret);
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <ActionError error={reveal.error} />
          <Button label={`Reveal ${secretName}`} isLoading={reveal.isRunning} onPress={reveal.run} />
        </>
      }
    >
      <StateView
        art={<ShieldArt />}
        title="For your eyes only"
        message={`Your ${secretName} gives full control of this wallet and its funds.`}
      >
        {PRECAUTIONS.map(({ icon, text }) => (
          <View key={text} style={styles.precaution}>
            <IconCircle icon={icon} size={40} />
            <Text style={styles.precautionText}>{text}</Text>
          </View>
        ))}
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  precaution: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  precautionText: { flex: 1 },
});
