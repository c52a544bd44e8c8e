import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { ANIMATION_MS, spacing } from '../../theme/metrics';
import { tones } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatTimeWithSeconds } from '../../utils/dates';
import { getEntryBadge } from './entryText';

/** The two steps of a transaction that this device signed. A result that arrives while it shows is announced. */
export function EntryProgress({ entry }) {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const { status, createdAt, minedAt } = entry;
  const { label, tone } = getEntryBadge(entry);
  const [initialStatus] = useState(status);
  const hasNewResult = status !== initialStatus && status !== 'pending';

  useAnnouncement(hasNewResult && label);
  useEffect(() => {
    if (hasNewResult) {
      haptics.trigger(status === 'confirmed' ? 'success' : 'error');
    }
  }, [haptics, hasNewResult, status]);

  const resultIcon = (
    <Animated.View entering={hasNewResult ? ZoomIn.duration(ANIMATION_MS) : undefined}>
      <Icon icon={status === 'confirmed' ? CircleCheck : CircleX} size={20} color={tones[tone].color} />
    </Animated.View>
  );

  return (
    <Card variant="filled">
      <ProgressStep icon={<Icon icon={CircleCheck} size={20} color="positive" />} label="Submitted" time={createdAt} />
      {status === 'pending' ? (
        <ProgressStep icon={<ActivityIndicator color={colors.warning} />} label="Waiting for the network" />
      ) : (
        <ProgressStep icon={resultIcon} label={label} time={minedAt} />
      )}
    </Card>
  );
}

function ProgressStep({ icon, label, time }) {
  return (
    <View style={styles.step}>
      {icon}
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      {time && (
        <Text variant="secondary" color="textSecondary" isTabular>
          {formatTimeWithSeconds(time)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
