import { normalizeAmountInput } from '../ethereum/amount';
import { textVariants } from '../theme/typography';
import { TextInput } from './TextInput';

/** The input for every amount and price. It accepts a decimal comma and pasted text in any unambiguous notation. */
export function AmountField({ value, onChangeText, decimals, label, variant = 'amount', style, ...inputProps }) {
  // iOS misplaces the text of a single-line input that has a lineHeight.
  const { lineHeight, ...fontStyle } = textVariants[variant];
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={text => onChangeText(normalizeAmountInput(text, value, decimals))}
      placeholder="0"
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      style={[fontStyle, { minHeight: lineHeight }, style]}
      {...inputProps}
    />
  );
}
