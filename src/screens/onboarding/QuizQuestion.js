import { View } from 'react-native';
import { FieldLabel } from '../../components/FieldLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

export function QuizQuestion({ position, choices, value, onChange }) {
  const styles = useStyles();

  return (
    <View style={styles.question}>
      <FieldLabel>Word {position}</FieldLabel>
      <View role="radiogroup" aria-label={`Word ${position}`} style={styles.choices}>
        {choices.map(choice => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.choice, choice === value && styles.selectedChoice]}
          >
            <Text variant="rowTitle" color={choice === value ? 'onPrimary' : 'text'}>
              {choice}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: { gap: spacing.sm, marginBottom: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedChoice: { backgroundColor: colors.primary },
}));
