import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

/** `step` counts from 1. */
export function StepIndicator({ step, stepCount = 3 }) {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={`Step ${step} of ${stepCount}`} style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < step && styles.reachedStep]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { width: 28, height: 4, borderRadius: radius.pill, backgroundColor: colors.surfaceStrong },
  reachedStep: { backgroundColor: colors.primary },
}));
