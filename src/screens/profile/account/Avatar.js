import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius } from '../../../theme/metrics';

export function Avatar({ displayName, isLarge = false }) {
  const styles = useStyles();
  // Indexing would split a surrogate pair.
  const [initial] = Array.from(displayName);

  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text variant={isLarge ? 'amount' : 'heading'} weight="bold" color="ink">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  large: { width: 76, height: 76 },
}));
