import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { shortenHex } from '../../../utils/format';
import { WalletAvatar } from './WalletAvatar';

export function WalletRow({ wallet, accessory, ...rowProps }) {
  return (
    <ListRow
      isInset={false}
      left={<WalletAvatar wallet={wallet} />}
      title={wallet.name}
      subtitle={shortenHex(wallet.address)}
      right={
        <>
          {wallet.needsRestore && <Badge tone="negative" label="Restore" />}
          {!wallet.needsRestore && !wallet.backedUp && <Badge tone="warning" label="No backup" />}
          {accessory}
        </>
      }
      {...rowProps}
    />
  );
}
