import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, fill, size, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} color={color} fill={fill} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
