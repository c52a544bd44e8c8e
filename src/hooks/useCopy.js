import { showToast } from '../components/Toast';
import { useServices } from './useServices';

/** Returns a function that copies `text` and shows `confirmation` in a toast. */
export function useCopy() {
  const { clipboard, haptics } = useServices().platform;
  return function copyText(text, confirmation) {
    clipboard.setText(text);
    haptics.trigger('selection');
    showToast(confirmation);
  };
}
