import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { AmountField } from '../../../components/AmountField';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { convertRateToPrice, getPriceTokens, PRICE_DECIMALS } from '../../../ethereum/orderPrice';
import { useFittedFontSize } from '../../../hooks/useFittedFontSize';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { formatPrice, formatSignedPercent } from '../../../utils/format';

const PRESET_PERCENTS = [1, 5, 10];

function createPresetOptions({ isInverted }) {
  const distanceOptions = PRESET_PERCENTS.map(percent => ({
    value: percent,
    label: formatSignedPercent(isInverted ? -percent : percent, 0),
  }));
  return [{ value: 0, label: 'Market' }, ...distanceOptions];
}

/** `price` is the result of `useTargetPrice`. */
export function TargetPriceCard({ price }) {
  const styles = useStyles();
  const { fontStyle, onLayout } = useFittedFontSize(price.text, 'title');
  const { view, marketRate } = price;
  const { baseToken, quoteToken } = getPriceTokens(view);

  return (
    <Card style={[styles.card, Boolean(price.error) && styles.invalid]}>
      <View style={[styles.row, styles.header]}>
        <Text variant="secondary" color="textSecondary">
          When 1 {baseToken.symbol} is worth
        </Text>
        <Text variant="secondary" color="textSecondary" isTabular>
          Now {formatPrice(marketRate && convertRateToPrice(marketRate, view))}
        </Text>
      </View>
      <View style={styles.row}>
        <View onLayout={onLayout} style={styles.field}>
          <AmountField
            label="Target price"
            variant="title"
            value={price.text}
            decimals={PRICE_DECIMALS}
            onChangeText={price.setText}
            style={[styles.control, fontStyle]}
          />
        </View>
        <Touchable
          aria-label={`Show the price in ${baseToken.symbol}`}
          onPress={price.invertView}
          style={[styles.row, styles.control]}
        >
          <Text weight="semibold">{quoteToken.symbol}</Text>
          <Icon icon={Repeat} size={15} />
        </Touchable>
      </View>
      {price.error && <FieldError>{price.error}</FieldError>}
      {marketRate !== null && (
        <ChipGroup options={createPresetOptions(view)} value={price.presetPercent} onChange={price.selectPreset} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingTop: spacing.md },
  invalid: { borderColor: colors.negative },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  field: { flex: 1 },
  control: { minHeight: MIN_TOUCH_SIZE },
}));
