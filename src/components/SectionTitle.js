import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

export function SectionTitle({ style, children }) {
  return (
    <Text role="heading" variant="secondary" color="textSecondary" style={[styles.title, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
