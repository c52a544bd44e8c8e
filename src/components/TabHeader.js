import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, spacing } from '../theme/metrics';
import { Text } from './Text';

/** The header of a tab. `title` is a string or an element. */
export function TabHeader({ title, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 5,
  },
  title: { flex: 1 },
});
