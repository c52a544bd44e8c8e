import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSelector } from 'react-redux';
import { IconCircle } from '../../../components/IconCircle';
import { selectActiveWallet } from '../../../slices/walletsSlice';

const SOURCE_ICONS = { created: Wallet, phrase: Wallet, json: FileKey, key: KeyRound };

/** The icon of the wallet's source, in gold for the active wallet. */
export function WalletAvatar({ wallet, size = 40 }) {
  const isActive = useSelector(state => selectActiveWallet(state)?.id === wallet.id);

  return (
    <IconCircle
      icon={SOURCE_ICONS[wallet.source]}
      size={size}
      color={isActive ? 'ink' : 'text'}
      background={isActive ? 'accent' : 'surfaceStrong'}
    />
  );
}
