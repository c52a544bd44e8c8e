import { Image, StyleSheet } from 'react-native';
import { TOKEN_LOGOS } from '../../assets/tokens';
import { createThemedStyles } from '../theme/createThemedStyles';

export function TokenLogo({ token, size = 36 }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Image
      source={TOKEN_LOGOS[token.logoUrl]}
      style={[styles.logo, shape]}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      aria-hidden
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  logo: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
