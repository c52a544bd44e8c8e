import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { RowFigures } from '../../components/RowFigures';
import { TokenLogo } from '../../components/TokenLogo';
import { Routes } from '../../navigation/routes';
import { selectAreBalancesHidden, selectCurrency } from '../../slices/settingsSlice';
import { HIDDEN_VALUE, formatFiat, formatSignedPercent, formatTokenAmount, getChangeColor } from '../../utils/format';

export const HoldingRow = memo(function HoldingRow({ token, raw, value, change24h }) {
  const navigation = useNavigation();
  const currency = useSelector(selectCurrency);
  const isHidden = useSelector(selectAreBalancesHidden);

  return (
    <ListRow
      left={<TokenLogo token={token} />}
      title={token.name}
      subtitle={`${isHidden ? HIDDEN_VALUE : formatTokenAmount(raw, token.decimals)} ${token.symbol}`}
      right={
        <RowFigures
          primary={isHidden ? HIDDEN_VALUE : formatFiat(value, currency)}
          secondary={formatSignedPercent(change24h)}
          secondaryColor={getChangeColor(change24h)}
        />
      }
      onPress={() => navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: token.address })}
    />
  );
});
