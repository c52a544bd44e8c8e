import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshOrders } from '../../../actions/orderActions';
import { formatAmountInput, validateAmount } from '../../../ethereum/amount';
import { ETHER } from '../../../ethereum/catalog';
import { calculateRemainder } from '../../../ethereum/fees';
import { MAX_OPEN_ORDER_COUNT } from '../../../ethereum/order';
import {
  calculateEtherReserve,
  calculateRequiredEther,
  planOrderApprovalSteps,
  planWrapSteps,
} from '../../../ethereum/orderSteps';
import { useFees } from '../../../hooks/useFees';
import { selectSpendableBalance } from '../../../slices/balancesSlice';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { selectAreOrdersLoaded, selectOpenOrders, selectOrdersError } from '../../../slices/ordersSlice';
import { useOrderFunding } from './useOrderFunding';
import { useOrderTerms } from './useOrderTerms';
import { useTargetPrice } from './useTargetPrice';

export const EXPIRY_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

const DEFAULT_EXPIRY_DAYS = 7;

/** The Limit form's fields, and the reason why it cannot be reviewed yet. `prefill` holds route parameters. */
export function useLimitForm(pair, prefill) {
  const { srcToken, dstToken } = pair;
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const areOrdersLoaded = useSelector(selectAreOrdersLoaded);
  const ordersError = useSelector(selectOrdersError);
  const openOrderCount = useSelector(state => selectOpenOrders(state).length);
  const etherBalance = useSelector(state => selectSpendableBalance(state, ETHER.address));
  const price = useTargetPrice(pair, prefill);
  const funding = useOrderFunding(srcToken);
  const { fees, error: feesError } = useFees();
  const { terms, error: termsError, reload: reloadTerms } = useOrderTerms(srcToken);
  const [amountText, setAmountText] = useState('');
  const [expiryDays, setExpiryDays] = useState(DEFAULT_EXPIRY_DAYS);
  const [appliedPrefill, setAppliedPrefill] = useState();

  if (prefill?.amount && prefill !== appliedPrefill) {
    setAppliedPrefill(prefill);
    setAmountText(formatAmountInput(prefill.amount, srcToken.decimals));
    if (EXPIRY_OPTIONS.some(({ value }) => value === prefill.expiryDays)) setExpiryDays(prefill.expiryDays);
  }

  const { amount, error: amountError } = validateAmount(amountText, srcToken, funding.sellableAmount);
  // An approval that is sized from an outdated list of orders could leave one of them uncovered.
  const loadError = isOffline ? null : (termsError ?? funding.error ?? feesError ?? ordersError);
  const isLoaded = areOrdersLoaded && ![terms, fees, funding.allowance, etherBalance].includes(null);
  const shortfallWei = isLoaded && amount && !amountError ? calculateShortfall() : 0n;

  function calculateShortfall() {
    const steps = [...planWrapSteps(amount, funding), ...planOrderApprovalSteps(amount, funding)];
    return calculateRemainder(calculateRequiredEther(steps, fees), etherBalance);
  }

  function getDisabledReason() {
    if (isOffline) return 'Limit orders need a connection';
    if (srcToken.priceId === dstToken.priceId) return 'ETH and WETH always trade one to one. Use Swap.';
    if (openOrderCount >= MAX_OPEN_ORDER_COUNT) return `You have ${openOrderCount} open orders. Cancel one first.`;
    if (loadError) return 'Limit orders are unavailable right now';
    if (amountError) return amountError;
    if (!amount) return 'Enter an amount';
    if (terms && amount < BigInt(terms.minSrcAmount)) return `The smallest order is $${terms.minValueUsd}`;
    if (!price.targetRate) return price.error ?? 'Enter a target price';
    if (!price.marketRate) return 'This pair has no market price right now';
    if (price.isWorseThanMarket) return 'Choose a price that the market hasn’t reached';
    if (funding.isChanging) return `Waiting for your last ${srcToken.symbol} transaction`;
    if (!isLoaded) return 'Checking your wallet…';
    if (shortfallWei > 0n) return 'Not enough ETH for the network fee';
    return null;
  }

  function selectMaxAmount() {
    const reserve = srcToken === ETHER && fees ? calculateEtherReserve(fees) : 0n;
    // A balance below the reserve is entered whole, so that the form shows the shortfall.
    const maxAmount = funding.sellableAmount > reserve ? funding.sellableAmount - reserve : funding.sellableAmount;
    setAmountText(formatAmountInput(maxAmount, srcToken.decimals));
  }

  function clearFields() {
    setAmountText('');
    price.setText('');
  }

  function retryLoading() {
    reloadTerms();
    funding.refresh();
    dispatch(refreshOrders());
  }

  return {
    amountText,
    amount,
    amountError,
    price,
    expiryDays,
    funding,
    terms,
    shortfallWei,
    loadError,
    disabledReason: getDisabledReason(),
    setAmountText,
    setExpiryDays,
    selectMaxAmount,
    clearFields,
    retryLoading,
  };
}
