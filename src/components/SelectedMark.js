import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';

/** Marks the selected row of a picker. */
export function SelectedMark() {
  return <Icon icon={Check} size={20} color="accentText" strokeWidth={2.4} />;
}
