import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { DetailRow } from '../../../components/DetailRow';
import { ETHER_ADDRESS } from '../../../ethereum/catalog';
import { useCopy } from '../../../hooks/useCopy';
import { selectCurrency } from '../../../slices/settingsSlice';
import { MISSING_VALUE, formatCompactFiat, shortenHex } from '../../../utils/format';
import { usePriceRange } from './usePriceRange';

export function TokenFacts({ token, stats }) {
  const copy = useCopy();
  const currency = useSelector(selectCurrency);
  const monthRange = usePriceRange(token.priceId, stats.low30d, stats.high30d);

  return (
    <View>
      <DetailRow label="Pool volume, 24h" value={formatCompactFiat(stats.volume24h, currency)} />
      <DetailRow label="Pool liquidity within 2%" value={formatCompactFiat(stats.liquidity, currency)} />
      <DetailRow label="30-day range" value={monthRange ? `${monthRange.low} – ${monthRange.high}` : MISSING_VALUE} />
      {token.address === ETHER_ADDRESS ? (
        <DetailRow label="Contract" value="None, native to Ethereum" />
      ) : (
        <DetailRow
          label="Contract"
          value={shortenHex(token.address)}
          icon={Copy}
          onPress={() => copy(token.address, 'Contract address copied. Don’t send tokens to it.')}
        />
      )}
    </View>
  );
}
