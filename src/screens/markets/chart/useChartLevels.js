import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getToken } from '../../../ethereum/catalog';
import { convertRateToPrice, createPriceView, getPriceTokens } from '../../../ethereum/orderPrice';
import { selectActiveAlerts } from '../../../slices/alertsSlice';
import { selectOpenOrders } from '../../../slices/ordersSlice';
import { selectPrices } from '../../../slices/pricesSlice';
import { selectCurrency } from '../../../slices/settingsSlice';

function listAlertLevels(alerts, token, currency) {
  return alerts
    .filter(alert => alert.priceId === token.priceId && alert.currency === currency)
    .map(alert => ({ id: alert.id, label: 'Alert', tone: 'accent', price: Number(alert.target) }));
}

/**
 * On a pair's chart, a level is an order of that pair. On a token's chart, it is an order whose price is read in
 * another token, converted at that token's current price.
 */
function listOrderLevels(orders, token, quoteToken, prices) {
  return orders.flatMap(order => {
    const pair = { srcToken: getToken(order.srcToken), dstToken: getToken(order.dstToken) };
    if (!pair.srcToken || !pair.dstToken) return [];

    const view = quoteToken ? { ...pair, isInverted: pair.dstToken.priceId === token.priceId } : createPriceView(pair);
    const { baseToken, quoteToken: orderQuoteToken } = getPriceTokens(view);
    const isOtherPair = quoteToken && orderQuoteToken.priceId !== quoteToken.priceId;
    const unitPrice = quoteToken ? 1 : prices[orderQuoteToken.priceId]?.price;
    if (baseToken.priceId !== token.priceId || isOtherPair || !unitPrice) return [];

    const side = view.isInverted ? { label: 'Buy', tone: 'positive' } : { label: 'Sell', tone: 'negative' };
    return [{ id: order.id, ...side, price: convertRateToPrice(order.targetRate, view) * unitPrice }];
  });
}

/** Returns the user's active alerts and open orders as `{ id, label, tone, price }` in the chart's unit. */
export function useChartLevels(token, quoteToken) {
  const alerts = useSelector(selectActiveAlerts);
  const orders = useSelector(selectOpenOrders);
  const prices = useSelector(selectPrices);
  const currency = useSelector(selectCurrency);

  return useMemo(() => {
    const alertLevels = quoteToken ? [] : listAlertLevels(alerts, token, currency);
    return [...alertLevels, ...listOrderLevels(orders, token, quoteToken, prices)];
  }, [alerts, orders, prices, currency, token, quoteToken]);
}
