import User from 'lucide-react-native/icons/user';
import { shortenHex } from '../utils/format';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

export function AddressRow({ address, name, icon = User, ...rowProps }) {
  return (
    <ListRow
      left={<IconCircle icon={icon} />}
      title={name ?? shortenHex(address)}
      subtitle={name && shortenHex(address)}
      {...rowProps}
    />
  );
}
