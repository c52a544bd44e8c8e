import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { convertRateToPrice, createPriceView, getPriceTokens } from '../../../ethereum/orderPrice';
import { navigateToTab, Routes } from '../../../navigation/routes';
import { selectPrice } from '../../../slices/pricesSlice';
import { formatPrice } from '../../../utils/format';
import { removeGrouping } from '../../../utils/orderText';

/** Explains why a target that the market has passed is refused, and offers the two things that it may have meant. */
export function WorsePriceNotice({ pair, amount, targetRate }) {
  const navigation = useNavigation();
  const view = createPriceView(pair);
  const { baseToken, quoteToken } = getPriceTokens(view);
  const quoteTokenPrice = useSelector(state => selectPrice(state, quoteToken.priceId)?.price);

  function openSwap() {
    const tokens = { srcToken: pair.srcToken.address, dstToken: pair.dstToken.address };
    navigateToTab(navigation, Routes.TRADE, { tab: 'swap', ...tokens, amount: amount?.toString() });
  }

  function openAlertForm() {
    const target = removeGrouping(formatPrice(convertRateToPrice(targetRate, view) * quoteTokenPrice));
    const direction = view.isInverted ? 'above' : 'below';
    navigation.navigate(Routes.ALERTS, { tokenAddress: baseToken.address, direction, target });
  }

  return (
    <>
      <Notice title="This would trade right away.">
        The market price is already better, and a limit order isn’t a stop-loss: it can’t wait for {baseToken.symbol} to{' '}
        {view.isInverted ? 'rise' : 'fall'}.
      </Notice>
      <ButtonRow>
        <Button label="Swap instead" variant="secondary" size="small" icon={ArrowLeftRight} onPress={openSwap} />
        <Button label="Set alert" variant="secondary" size="small" icon={Bell} onPress={openAlertForm} />
      </ButtonRow>
    </>
  );
}
