import { SkeletonBlock } from '../../components/SkeletonBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ETHER } from '../../ethereum/catalog';
import { useFiatValue } from '../../hooks/useFiatValue';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { MISSING_VALUE } from '../../utils/format';
import { formatFee } from '../../utils/transactionText';

export function FeeSpeedOption({ label, duration, feeWei, isLoading, isSelected, onPress }) {
  const styles = useStyles();
  const fiatValue = useFiatValue(ETHER, feeWei);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {isLoading ? (
        <SkeletonBlock width={48} height={textVariants.rowTitle.lineHeight} />
      ) : (
        <Text variant="rowTitle" isTabular>
          {fiatValue === MISSING_VALUE ? formatFee(feeWei) : fiatValue}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {duration}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
}));
