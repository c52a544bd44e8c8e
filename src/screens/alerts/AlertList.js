import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { refreshAlerts } from '../../actions/alertActions';
import { BellArt } from '../../components/art/BellArt';
import { ErrorState } from '../../components/ErrorState';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateView } from '../../components/StateView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MAX_ACTIVE_ALERT_COUNT, selectAlerts, selectAreAlertsLoaded } from '../../slices/alertsSlice';
import { spacing } from '../../theme/metrics';
import { AlertRow } from './AlertRow';
import { getAlertToken } from './alertText';

export function AlertList({ onCreate, ...rowHandlers }) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectAreAlertsLoaded);
  const alerts = useSelector(selectAlerts).filter(getAlertToken);
  const refresh = useAsyncAction(() => dispatch(refreshAlerts()));
  const refreshOnMount = useEffectEvent(refresh.run);

  useEffect(() => {
    refreshOnMount();
  }, []);

  if (!isLoaded && refresh.error) {
    return <ErrorState title="Your alerts didn’t load" error={refresh.error} onRetry={refresh.run} />;
  }
  if (!isLoaded) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={4} />
      </View>
    );
  }
  if (alerts.length === 0) {
    return (
      <StateView
        art={<BellArt />}
        title="No alerts yet"
        message="Know when a token reaches your price."
        action={{ label: 'Set an alert', onPress: onCreate }}
      />
    );
  }

  const activeAlerts = alerts.filter(alert => alert.status === 'active');
  const triggeredAlerts = alerts.filter(alert => alert.status === 'triggered');
  return (
    <>
      <AlertSection
        title={`Watching ${activeAlerts.length} of ${MAX_ACTIVE_ALERT_COUNT}`}
        alerts={activeAlerts}
        {...rowHandlers}
      />
      <AlertSection title="Triggered" alerts={triggeredAlerts} {...rowHandlers} />
    </>
  );
}

function AlertSection({ title, alerts, ...rowHandlers }) {
  if (alerts.length === 0) return null;
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      {alerts.map(alert => (
        <AlertRow key={alert.id} alert={alert} {...rowHandlers} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -spacing.lg },
});
