import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { fonts } from '../theme/typography';
import { TextField } from './TextField';
import { TextLink } from './TextLink';
import { showToast } from './Toast';

/** A text field that shows a whole address, with a Paste link. */
export function AddressField({ onChangeText, right, ...fieldProps }) {
  const { clipboard } = useServices().platform;

  async function pasteText() {
    const text = (await clipboard.getText()).trim();
    if (text) {
      onChangeText(text);
    } else {
      showToast('Copy an address first');
    }
  }

  return (
    <TextField
      placeholder="0x…"
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      inputStyle={styles.input}
      right={
        <>
          <TextLink label="Paste" onPress={pasteText} />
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
});
