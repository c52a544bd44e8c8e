import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** One line beside a screen's primary button, such as the reason why it is disabled. */
export function FooterNote({ icon, color = 'textSecondary', children }) {
  return (
    <View style={styles.note}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="caption" color={color} align="center" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
