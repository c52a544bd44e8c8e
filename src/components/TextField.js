import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { TextInput } from './TextInput';

export function TextField({ label, error, hint, right, inputStyle, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {Boolean(label) && <FieldLabel>{label}</FieldLabel>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
        {right}
      </View>
      <FieldError>{error}</FieldError>
      {Boolean(hint) && !error && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  input: { flex: 1, minHeight: 50, paddingTop: 14, paddingBottom: 14 },
}));
