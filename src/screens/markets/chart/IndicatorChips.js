import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { chartIndicatorToggled, selectChartIndicatorIds } from '../../../slices/chartSlice';
import { spacing } from '../../../theme/metrics';
import { INDICATORS } from './indicators';

export function IndicatorChips() {
  const dispatch = useDispatch();
  const indicatorIds = useSelector(selectChartIndicatorIds);
  return (
    <View style={styles.chips}>
      {INDICATORS.map(({ id, label, name }) => (
        <Chip
          key={id}
          label={label}
          accessibilityHint={name}
          isSelected={indicatorIds.includes(id)}
          onPress={() => dispatch(chartIndicatorToggled(id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, paddingHorizontal: spacing.lg },
});
