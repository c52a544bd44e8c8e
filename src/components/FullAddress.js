import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { Text } from './Text';

const LINE_LENGTH = 21;

/** A whole address on two equal lines. */
export function FullAddress({ address }) {
  return (
    <Text aria-label={address} variant="lead" weight="medium" align="center" isTabular style={styles.address}>
      {`${address.slice(0, LINE_LENGTH)}\n${address.slice(LINE_LENGTH)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  address: { paddingVertical: spacing.sm },
});
