import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AddressText } from '../../../components/AddressText';
import { Text } from '../../../components/Text';
import { useCopy } from '../../../hooks/useCopy';
import { spacing } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dates';
import { WalletAvatar } from './WalletAvatar';

const SOURCE_LABELS = { created: 'Created', phrase: 'Phrase imported', json: 'File imported', key: 'Key imported' };

export function WalletCard({ wallet }) {
  const copy = useCopy();

  return (
    <Card variant="filled" style={styles.card}>
      <WalletAvatar wallet={wallet} size={56} />
      <Text variant="heading" align="center" style={styles.name}>
        {wallet.name}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.source}>
        {SOURCE_LABELS[wallet.source]} on {formatDate(wallet.createdAt)}
      </Text>
      <AddressText address={wallet.address} align="center" />
      <Button
        variant="secondary"
        size="small"
        icon={Copy}
        label="Copy address"
        onPress={() => copy(wallet.address, 'Address copied')}
        style={styles.copy}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: 20 },
  source: { marginBottom: spacing.sm },
  copy: { marginTop: spacing.sm },
  name: { marginTop: spacing.sm },
});
