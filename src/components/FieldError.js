import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces the message in `children`. Renders nothing without one. */
export function FieldError({ children }) {
  useAnnouncement(children);
  if (!children) return null;

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={14} color="negative" />
      </View>
      <Text role="alert" variant="secondary" color="negative" style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
