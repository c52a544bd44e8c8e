import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { fonts } from '../theme/typography';
import { IconButton } from './IconButton';
import { PasteLink } from './PasteLink';
import { TextField } from './TextField';

/** A text field that shows a whole address, with Paste while it is empty and Clear afterwards. */
export function AddressField({ value, onChangeText, right, ...fieldProps }) {
  return (
    <TextField
      placeholder="Ethereum address"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      inputStyle={[styles.input, value === '' && styles.emptyInput]}
      right={
        <>
          {value === '' ? (
            <PasteLink onPaste={onChangeText} />
          ) : (
            <IconButton
              icon={X}
              size={18}
              color="textSecondary"
              label="Clear"
              hitSlop={6}
              onPress={() => onChangeText('')}
              style={styles.clearButton}
            />
          )}
          {right}
        </>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 62,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: fonts.medium,
    fontSize: 14,
    lineHeight: 20,
    textAlignVertical: 'top',
  },
  // Centers the one-line placeholder in a field that is two lines high.
  emptyInput: { paddingTop: 21, paddingBottom: 0, fontFamily: fonts.regular },
  clearButton: { width: 32, marginLeft: -10, marginRight: -8 },
});
