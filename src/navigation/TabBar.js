import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { TAB_BAR_HEIGHT } from '../theme/metrics';

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  function selectTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon icon={descriptors[route.key].options.icon} color={color} strokeWidth={isSelected ? 2.2 : 1.7} />
            <Text variant="tabLabel" weight={isSelected ? 'semibold' : 'regular'} color={color} numberOfLines={1}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
