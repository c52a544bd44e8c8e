import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a pushed screen. `title` is a string or an element. */
export function ScreenHeader({ title, right, onBack }) {
  // `useNavigation` throws above the navigator, where the PIN prompt renders this header with `onBack`.
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} size={24} label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 5 },
  title: { flex: 1, alignItems: 'center' },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
