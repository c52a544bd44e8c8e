import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const MAX_SIZE = 208;

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function AddressQrCode({ address }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height / 4);

  return (
    <View accessible role="img" aria-label="QR code of your address" style={styles.frame}>
      {/* Level H restores up to 30% of the code; the logo covers about 5%. */}
      <QRCode value={address} size={size} ecl="H" color={colors.ink} backgroundColor={colors.paper} />
      <View style={styles.logo}>
        <Logo height={size / 6} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    borderRadius: radius.amountCard,
    backgroundColor: colors.paper,
  },
  logo: {
    position: 'absolute',
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
}));
