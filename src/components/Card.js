import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';

export function Card({ variant = 'outlined', style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.card },
  outlined: { borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.surface },
}));
