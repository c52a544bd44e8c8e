import { alertActivated, alertDeleted, alertsReceived } from '../slices/alertsSlice';
import { sendProfileRequest } from './accountActions';

export function refreshAlerts() {
  return async dispatch => {
    const alerts = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.fetchAlerts()));
    dispatch(alertsReceived(alerts));
  };
}

export function createAlert(fields) {
  return async dispatch => {
    const alert = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.createAlert(fields)));
    dispatch(alertActivated(alert));
  };
}

export function rearmAlert(alertId) {
  return async dispatch => {
    const alert = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.rearmAlert(alertId)));
    dispatch(alertActivated(alert));
  };
}

export function deleteAlert(alertId) {
  return async dispatch => {
    await dispatch(sendProfileRequest(({ accountApi }) => accountApi.deleteAlert(alertId)));
    dispatch(alertDeleted(alertId));
  };
}
