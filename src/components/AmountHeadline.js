import { StyleSheet, View } from 'react-native';
import { useFittedFontSize } from '../hooks/useFittedFontSize';
import { Text } from './Text';

/** A centered figure that shrinks instead of losing digits. `children` is a string. */
export function AmountHeadline({ color, children }) {
  const { fontStyle, onLayout } = useFittedFontSize(children, 'amount');
  return (
    <View onLayout={onLayout} style={styles.headline}>
      <Text variant="amount" color={color} align="center" style={fontStyle}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'stretch' },
});
