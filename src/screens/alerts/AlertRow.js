import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { rearmAlert } from '../../actions/alertActions';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TokenLogo } from '../../components/TokenLogo';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectIsOffline } from '../../slices/connectionSlice';
import { spacing } from '../../theme/metrics';
import { getErrorMessage } from '../../utils/errors';
import { describeDistance } from './alertTarget';
import { describeAlert, formatDayAndTime, getAlertToken } from './alertText';
import { useAlertPrice } from './useAlertPrice';

function describeStatus(alert, price) {
  if (alert.status === 'triggered') return formatDayAndTime(alert.triggeredAt);
  return price === undefined ? `Follows the ${alert.currency} price` : describeDistance(alert.target, price);
}

export function AlertRow({ alert, onSelect, onRetarget }) {
  const dispatch = useDispatch();
  const price = useAlertPrice(alert);
  const isOffline = useSelector(selectIsOffline);
  const rearm = useAsyncAction(() => dispatch(rearmAlert(alert.id)));
  const token = getAlertToken(alert);
  const isActive = alert.status === 'active';

  function chooseNewTarget() {
    rearm.clearError();
    onRetarget({ tokenAddress: token.address, direction: alert.direction });
  }

  const isStillCrossed = rearm.error?.code === 'target_already_crossed';
  return (
    <>
      <View style={styles.row}>
        <ListRow
          left={<TokenLogo token={token} />}
          title={describeAlert(alert)}
          titleLineCount={2}
          subtitle={describeStatus(alert, price)}
          right={isActive && <Badge label="Active" tone="positive" />}
          isInset={false}
          style={styles.summary}
          onPress={() => onSelect(alert.id)}
        />
        {!isActive && (
          <Button
            label="Re-arm"
            variant="secondary"
            size="small"
            disabled={isOffline}
            isLoading={rearm.isRunning}
            onPress={rearm.run}
          />
        )}
      </View>
      {rearm.error && (
        <Notice tone="negative" action={isStillCrossed && { label: 'New target', onPress: chooseNewTarget }}>
          {getErrorMessage(rearm.error)}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
