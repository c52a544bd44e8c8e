import { StyleSheet, View } from 'react-native';
import { getFeeFields } from '../../ethereum/transactionRequest';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import { FeeSpeedOption } from './FeeSpeedOption';
import { FEE_SPEEDS } from './feeSpeeds';

export function FeeSpeedPicker({ estimate, isLoading, value, onChange }) {
  const { haptics } = useServices().platform;

  function selectSpeed(speed) {
    haptics.trigger('selection');
    onChange(speed);
  }

  return (
    <View role="radiogroup" aria-label="Network fee" style={styles.options}>
      {Object.entries(FEE_SPEEDS).map(([speed, { label, duration }]) => (
        <FeeSpeedOption
          key={speed}
          label={label}
          duration={duration}
          feeWei={estimate && getFeeFields(estimate, speed).feeWei}
          isLoading={isLoading}
          isSelected={speed === value}
          onPress={() => selectSpeed(speed)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
});
