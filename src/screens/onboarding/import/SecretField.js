import { Platform, StyleSheet } from 'react-native';
import { PasteLink } from '../../../components/PasteLink';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../hooks/useServices';

/** Keeps visible text out of the keyboard's dictionary and autofill. Android keyboards skip only password fields. */
export const NO_LEARNING_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  keyboardType: Platform.select({ android: 'visible-password' }),
  spellCheck: false,
};

/** A multi-line field for a phrase or a key. Its Paste link moves the secret out of the clipboard. */
export function SecretField({ value, onChangeText, ...fieldProps }) {
  const { clipboard } = useServices().platform;

  function handlePaste(text) {
    onChangeText(text);
    clipboard.setText('');
    showToast('Pasted, and cleared from the clipboard');
  }

  return (
    <TextField
      multiline
      value={value}
      onChangeText={onChangeText}
      inputStyle={styles.input}
      right={value === '' && <PasteLink onPaste={handlePaste} style={styles.paste} />}
      {...NO_LEARNING_PROPS}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 124, fontSize: 16, lineHeight: 24, textAlignVertical: 'top' },
  paste: { alignSelf: 'flex-start', marginTop: 17 },
});
