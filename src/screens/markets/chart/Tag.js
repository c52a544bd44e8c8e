import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/useTheme';
import { AxisText } from './AxisText';
import { RULE_HEIGHT } from './HorizontalRule';

/** A label on a line of the chart. `color` and `background` are color names. */
export function Tag({ color, background, weight = 'semibold', icon, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={11} color={color} strokeWidth={2.6} />}
      <AxisText color={color} weight={weight}>
        {children}
      </AxisText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    height: RULE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    borderRadius: 5,
  },
});
