import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label and its value. `value` is text, which wraps instead of truncating, or an element. */
export function DetailRow({ label, value, valueColor = 'text', icon, ...touchableProps }) {
  const content = (
    <>
      <Text color="textSecondary">{label}</Text>
      <View style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <Text weight="medium" color={valueColor} align="right" style={styles.valueText}>
            {value}
          </Text>
        )}
        {icon && <Icon icon={icon} size={15} />}
      </View>
    </>
  );

  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable hitSlop={6} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  valueText: { flexShrink: 1 },
});
