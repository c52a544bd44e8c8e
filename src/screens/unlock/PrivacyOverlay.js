import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Hides balances and secrets from the app switcher. */
export function PrivacyOverlay() {
  const styles = useStyles();

  return (
    <View accessible role="img" aria-label="Koban is hidden" style={styles.overlay}>
      <Logo height={100} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
