import { useState } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_MS, MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const UNDERLINE_WIDTH = 28;

export function UnderlineTabs({ options, value, onChange, size = 'medium' }) {
  const styles = useStyles();
  const [centerByValue, setCenterByValue] = useState({});

  function recordCenter(option, { x, width }) {
    // A hidden tab screen reports empty layouts.
    if (width > 0) setCenterByValue(centers => ({ ...centers, [option.value]: x + width / 2 }));
  }

  return (
    <ScrollView
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onLayout={event => recordCenter(option, event.nativeEvent.layout)}
          onPress={() => onChange(option.value)}
          style={styles.tab}
        >
          <Text
            variant={size === 'large' ? 'heading' : 'rowTitle'}
            color={option.value === value ? 'text' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
      {value in centerByValue && <Underline center={centerByValue[value]} />}
    </ScrollView>
  );
}

function Underline({ center }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(center - UNDERLINE_WIDTH / 2, { duration: ANIMATION_MS }) }],
  }));
  return <Animated.View style={[styles.underline, positionStyle]} />;
}

const useStyles = createThemedStyles(colors => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: 18 },
  tab: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: UNDERLINE_WIDTH,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
