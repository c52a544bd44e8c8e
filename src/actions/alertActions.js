import { alertActivated, alertDeleted, alertsReceived } from '../slices/alertsSlice';
import { callAccountApi } from './accountActions';

export function refreshAlerts() {
  return async dispatch => {
    const alerts = await dispatch(callAccountApi(accountApi => accountApi.fetchAlerts()));
    dispatch(alertsReceived(alerts));
  };
}

export function createAlert(fields) {
  return async dispatch => {
    const alert = await dispatch(callAccountApi(accountApi => accountApi.createAlert(fields)));
    dispatch(alertActivated(alert));
  };
}

export function rearmAlert(alertId) {
  return async dispatch => {
    const alert = await dispatch(callAccountApi(accountApi => accountApi.rearmAlert(alertId)));
    dispatch(alertActivated(alert));
  };
}

export function deleteAlert(alertId) {
  return async dispatch => {
    await dispatch(callAccountApi(accountApi => accountApi.deleteAlert(alertId)));
    dispatch(alertDeleted(alertId));
  };
}
