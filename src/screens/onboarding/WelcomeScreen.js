import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { WelcomeArt } from '../../components/art/WelcomeArt';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Routes } from '../../navigation/routes';
import { selectHasWallets } from '../../slices/walletsSlice';
import { HEADER_HEIGHT, spacing } from '../../theme/metrics';

const FIRST_WALLET_TEXT = {
  title: 'Trade tokens.\nKeep your keys.',
  description: 'Swap, set limit orders and follow prices from a wallet only you control. No ads, no tracking.',
};
const ANOTHER_WALLET_TEXT = {
  title: 'Add a wallet',
  description: 'Keep savings apart from trading, or bring in a wallet you already have.',
};

export function WelcomeScreen({ navigation }) {
  const hasWallets = useSelector(selectHasWallets);
  const { title, description } = hasWallets ? ANOTHER_WALLET_TEXT : FIRST_WALLET_TEXT;

  return (
    <Screen
      header={hasWallets ? <ScreenHeader /> : <BrandHeader />}
      footer={
        <>
          <Button label="Create wallet" onPress={() => navigation.navigate(Routes.RECOVERY_PHRASE)} />
          <Button variant="secondary" label="Import wallet" onPress={() => navigation.navigate(Routes.IMPORT_WALLET)} />
        </>
      }
    >
      <View style={styles.artArea}>
        <View style={styles.art}>
          <WelcomeArt height="100%" />
        </View>
      </View>
      <Text role="heading" variant="balance" weight="bold" style={styles.title}>
        {title}
      </Text>
      <Text variant="lead" color="textSecondary">
        {description}
      </Text>
    </Screen>
  );
}

function BrandHeader() {
  return (
    <View style={styles.brand}>
      <Logo height={30} />
      <Text variant="heading" weight="bold">
        Koban
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  artArea: { flex: 1, minHeight: 120 },
  art: { position: 'absolute', top: 0, bottom: 0, left: spacing.md, right: spacing.md },
  title: { lineHeight: 41 },
});
