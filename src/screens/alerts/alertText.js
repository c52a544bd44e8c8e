import { TOKENS } from '../../ethereum/catalog';
import { formatDayHeading, formatTime } from '../../utils/dates';
import { formatTarget } from './alertTarget';

/** Returns the first token with the alert's price: ETH, not WETH. Undefined if only a newer catalog has it. */
export function getAlertToken(alert) {
  return TOKENS.find(token => token.priceId === alert.priceId);
}

export function describeAlert(alert) {
  return `${getAlertToken(alert).symbol} ${alert.direction} ${formatTarget(alert)}`;
}

export function formatDayAndTime(time) {
  return `${formatDayHeading(time)} at ${formatTime(time)}`;
}
