import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Heading } from '../../../components/Heading';
import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { selectAccount, selectEmail } from '../../../slices/accountSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { spacing } from '../../../theme/metrics';
import { Avatar } from './Avatar';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayNameRow } from './DisplayNameRow';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }) {
  const account = useSelector(selectAccount);
  const email = useSelector(selectEmail);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (account === null) navigation.goBack();
  }, [account, navigation]);

  const header = <ScreenHeader title="Account" />;
  if (account === null) return <Screen header={header} />;

  return (
    <Screen header={header}>
      <OfflineBanner message="Changes need a connection." />
      <View style={styles.avatar}>
        <Avatar displayName={account.displayName} isLarge />
      </View>
      <Heading title={account.displayName} description={email} align="center" />
      <View>
        <DisplayNameRow displayName={account.displayName} disabled={isOffline} />
        <SignOutRow />
        <DeleteAccountRow disabled={isOffline} />
      </View>
      <Notice tone="neutral" icon={ShieldCheck} title="Your account isn’t a backup.">
        Koban never has your keys. Only your recovery phrase or private key can restore a wallet.
      </Notice>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', marginTop: spacing.md },
});
