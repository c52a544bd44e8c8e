import { useServices } from '../hooks/useServices';
import { TextLink } from './TextLink';
import { showToast } from './Toast';

/** Calls `onPaste` with the clipboard's trimmed text, unless it has none. */
export function PasteLink({ onPaste, style }) {
  const { clipboard } = useServices().platform;

  async function pasteText() {
    const text = (await clipboard.getText()).trim();
    if (text) {
      onPaste(text);
    } else {
      showToast('Nothing to paste. Copy it first.', 'negative');
    }
  }

  return <TextLink label="Paste" onPress={pasteText} style={style} />;
}
