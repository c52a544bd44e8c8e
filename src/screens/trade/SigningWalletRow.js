import { useSelector } from 'react-redux';
import { DetailRow } from '../../components/DetailRow';
import { selectWalletById, selectWallets } from '../../slices/walletsSlice';

/** Names the wallet that signs. Renders nothing on a phone with one wallet. */
export function SigningWalletRow({ walletId }) {
  const hasSeveralWallets = useSelector(state => selectWallets(state).length > 1);
  const name = useSelector(state => selectWalletById(state, walletId)?.name);
  return hasSeveralWallets && <DetailRow label="Wallet" value={name} />;
}
