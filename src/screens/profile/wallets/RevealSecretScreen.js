import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';
import { PhraseGrid } from '../../onboarding/PhraseGrid';
import { SecretGate } from './SecretGate';

const TITLES = { phrase: 'Recovery phrase', privateKey: 'Private key' };

export function RevealSecretScreen({ navigation, route }) {
  const { walletId, secretType } = route.params;
  const title = TITLES[secretType];

  return (
    <SecretGate walletId={walletId} title={title} secretName={title.toLowerCase()}>
      {({ phrase, privateKey }) => (
        <Screen
          header={<ScreenHeader title={title} />}
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          {secretType === 'phrase' ? <PhraseGrid phrase={phrase} /> : <PrivateKeyGrid privateKey={privateKey} />}
        </Screen>
      )}
    </SecretGate>
  );
}

function PrivateKeyGrid({ privateKey }) {
  const groups = privateKey.slice('0x'.length).match(/.{4}/g);

  return (
    <>
      <Card role="list" variant="filled" style={styles.grid}>
        {groups.map((group, index) => (
          <Text key={index} role="listitem" variant="heading" weight="medium" align="center" style={styles.group}>
            {group}
          </Text>
        ))}
      </Card>
      <Text variant="secondary" color="textSecondary" align="center">
        Read it row by row. The spaces aren’t part of the key.
      </Text>
      <Notice icon={EyeOff}>Anyone who sees this key can take your funds. Koban will never ask you to share it.</Notice>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md },
  group: { width: '25%', paddingVertical: spacing.md },
});
