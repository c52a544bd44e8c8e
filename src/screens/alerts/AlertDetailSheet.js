import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { deleteAlert } from '../../actions/alertActions';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Routes } from '../../navigation/routes';
import { selectAlert } from '../../slices/alertsSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { formatPrice } from '../../utils/format';
import { describeAlert, formatDayAndTime, getAlertToken } from './alertText';
import { useAlertPrice } from './useAlertPrice';

/** Visible while `alertId` names an existing alert. */
export function AlertDetailSheet({ alertId, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const alert = useSelector(state => selectAlert(state, alertId));

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteAlert(alertId));
    showToast('Alert deleted');
  });

  function openChart() {
    onClose();
    navigation.navigate(Routes.TOKEN_DETAIL, { tokenAddress: getAlertToken(alert).address });
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Delete alert"
        variant="danger"
        disabled={isOffline}
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
      <Button label="View chart" onPress={openChart} />
    </ButtonRow>
  );

  return (
    <Sheet
      isVisible={alert !== undefined}
      title={alert && describeAlert(alert)}
      footer={footer}
      onClose={onClose}
      onHide={deletion.clearError}
    >
      {alert && <AlertDetails alert={alert} />}
      <OfflineBanner message="Deleting needs a connection." />
      <ActionError error={deletion.error} />
    </Sheet>
  );
}

function AlertDetails({ alert }) {
  const price = useAlertPrice(alert);

  return (
    <Card>
      <DetailRow label="Token" value={getAlertToken(alert).name} />
      {price !== undefined && <DetailRow label="Current price" value={formatPrice(price, alert.currency)} />}
      <DetailRow label="Created" value={formatDayAndTime(alert.createdAt)} />
      {alert.status === 'triggered' && <DetailRow label="Triggered" value={formatDayAndTime(alert.triggeredAt)} />}
    </Card>
  );
}
