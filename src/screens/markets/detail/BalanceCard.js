import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowFigures } from '../../../components/RowFigures';
import { useFiatValue } from '../../../hooks/useFiatValue';
import { Routes } from '../../../navigation/routes';
import { selectBalance } from '../../../slices/balancesSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { selectPrice } from '../../../slices/pricesSlice';
import { selectAreBalancesHidden, selectCurrency } from '../../../slices/settingsSlice';
import {
  HIDDEN_VALUE,
  convertToFloat,
  formatSignedFiat,
  formatTokenAmount,
  getChangeColor,
} from '../../../utils/format';
import { calculateDifference } from '../priceDifference';

export function BalanceCard({ token }) {
  const navigation = useNavigation();
  const balance = useSelector(state => selectBalance(state, token.address));
  const quote = useSelector(state => selectPrice(state, token.priceId));
  const currency = useSelector(selectCurrency);
  const isHidden = useSelector(selectAreBalancesHidden);
  const isOffline = useSelector(selectIsOffline);
  const value = useFiatValue(token, balance);

  const hasChange = balance > 0n && quote?.change24h != null && !isHidden;
  const valueChange =
    hasChange && convertToFloat(balance, token.decimals) * calculateDifference(quote.price, quote.change24h);

  return (
    <Card variant="filled" style={styles.card}>
      <ListRow
        isInset={false}
        title="Your balance"
        subtitle={`${isHidden ? HIDDEN_VALUE : formatTokenAmount(balance, token.decimals)} ${token.symbol}`}
        right={
          <RowFigures
            primary={isHidden ? HIDDEN_VALUE : value}
            secondary={hasChange && formatSignedFiat(valueChange, currency)}
            secondaryColor={getChangeColor(quote?.change24h)}
          />
        }
      />
      <ButtonRow>
        <Button
          label="Send"
          icon={ArrowUp}
          variant="secondary"
          size="small"
          disabled={isOffline}
          onPress={() => navigation.navigate(Routes.SEND, { tokenAddress: token.address })}
        />
        <Button
          label="Receive"
          icon={ArrowDown}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate(Routes.RECEIVE)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 12 },
});
