import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ANIMATION_MS, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const MARKER_SIZE = 32;
const STATUS_LABELS = { done: 'Done', pending: 'Confirming' };

/** The steps of a review, with the `statuses` that `useTransactionSteps` returns. */
export function StepList({ steps, statuses }) {
  const lastDoneStep = steps[statuses.lastIndexOf('done')];
  useAnnouncement(lastDoneStep && `${lastDoneStep.title}: done`);

  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step.title} accessible style={styles.row}>
          <StepMarker step={step} status={statuses[index]} />
          <Text weight="medium" color={statuses[index] === 'upcoming' ? 'textSecondary' : 'text'} style={styles.title}>
            {step.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {STATUS_LABELS[statuses[index]] ?? `Step ${index + 1} of ${steps.length}`}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function StepMarker({ step, status }) {
  const { colors } = useTheme();
  if (status === 'pending') {
    return <ActivityIndicator color={colors.text} style={styles.spinner} />;
  }
  if (status === 'done') {
    return (
      <Animated.View entering={ZoomIn.duration(ANIMATION_MS)}>
        <IconCircle icon={Check} size={MARKER_SIZE} color="positive" background="positiveSurface" />
      </Animated.View>
    );
  }
  const defaultIcon = step.intent?.kind === 'approve' ? ShieldCheck : ArrowLeftRight;
  return <IconCircle icon={step.icon ?? defaultIcon} size={MARKER_SIZE} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 5 },
  title: { flex: 1 },
  spinner: { width: MARKER_SIZE, height: MARKER_SIZE },
});
