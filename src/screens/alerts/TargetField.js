import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { CURRENCY_SYMBOLS } from '../../utils/format';
import { TARGET_DECIMALS } from './alertTarget';

const MAX_LARGE_TEXT_LENGTH = 10;

/** A centered price input. An invisible copy of its text sets its width, which keeps the currency symbol beside it. */
export function TargetField({ value, currency, hint, error, onChangeText }) {
  const inputRef = useRef(null);
  const variant = value.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'balance';
  useAnnouncement(error);

  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.field} onPress={() => inputRef.current.focus()}>
      <View style={styles.price}>
        <Text variant={variant} color={value ? 'text' : 'textSecondary'}>
          {CURRENCY_SYMBOLS[currency]}
        </Text>
        <View style={styles.digits}>
          <Text aria-hidden variant={variant} numberOfLines={1} style={styles.invisible}>
            {value || '0'}
          </Text>
          <AmountField
            ref={inputRef}
            label="Target price"
            value={value}
            decimals={TARGET_DECIMALS}
            variant={variant}
            style={styles.input}
            onChangeText={onChangeText}
          />
        </View>
      </View>
      <Text variant="secondary" color={error ? 'warning' : 'textSecondary'} align="center">
        {error ?? hint}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  price: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  digits: { flexShrink: 1 },
  invisible: { paddingRight: spacing.xs, opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%' },
});
