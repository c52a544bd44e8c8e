import { View } from 'react-native';
import { useIsForeground } from '../hooks/useIsForeground';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Logo } from './Logo';

/** Hides balances and secrets from the app switcher. */
export function PrivacyOverlay() {
  const styles = useStyles();

  const isForeground = useIsForeground();
  if (isForeground) return null;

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
