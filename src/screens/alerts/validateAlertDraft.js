import { MAX_ACTIVE_ALERT_COUNT } from '../../slices/alertsSlice';
import { isTargetCrossed, validateTarget } from './alertTarget';

const CROSSED_TARGET_ADVICE = { above: 'Go higher, or choose Below.', below: 'Go lower, or choose Above.' };

function isSameAlert(first, second) {
  return ['priceId', 'direction', 'target', 'currency'].every(field => first[field] === second[field]);
}

function rejectDraft(error) {
  return { alert: null, error };
}

/** Returns `{ alert, error }`: the request body, or the reason why there is none. Both are null without a target. */
export function validateAlertDraft({ token, direction, targetText }, { price, currency, activeAlerts, isOffline }) {
  if (isOffline) return rejectDraft('You’re offline. Connect to set an alert.');
  if (activeAlerts.length >= MAX_ACTIVE_ALERT_COUNT) {
    return rejectDraft(`You have ${MAX_ACTIVE_ALERT_COUNT} active alerts. Delete one to add another.`);
  }
  if (price === undefined) return rejectDraft(`${token.symbol} has no live price right now.`);

  const { target, error } = validateTarget(targetText);
  if (target === null) return rejectDraft(error);

  const alert = { priceId: token.priceId, direction, target, currency };
  if (isTargetCrossed(alert, price)) {
    return rejectDraft(`${token.symbol} is already ${direction} this. ${CROSSED_TARGET_ADVICE[direction]}`);
  }
  if (activeAlerts.some(activeAlert => isSameAlert(activeAlert, alert))) {
    return rejectDraft('You already have this alert.');
  }
  return { alert, error: null };
}
