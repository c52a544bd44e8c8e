import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export function IconCircle({ icon, size = 36, color = 'text', background = 'surface' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={Math.round(8 + size / 4)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
