import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { ANIMATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { formatPrice } from '../utils/format';

const MAX_OPACITY = 0.2;

/** Briefly tints its children when `price` visibly changes. A new `seriesKey`, as in a recycled row, is no change. */
export function PriceTint({ price, seriesKey, style, children }) {
  const { chartUp, chartDown } = useTheme().colors;
  const previous = useRef({ price, seriesKey });
  // From -1, a fall at full tint, to 1, a rise at full tint.
  const tint = useSharedValue(0);

  useEffect(() => {
    const direction = Math.sign(price - previous.current.price);
    const isSameSeries = seriesKey === previous.current.seriesKey;
    if (isSameSeries && direction && formatPrice(price) !== formatPrice(previous.current.price)) {
      tint.set(
        withSequence(withTiming(direction, { duration: ANIMATION_MS }), withTiming(0, { duration: ANIMATION_MS })),
      );
    }
    previous.current = { price, seriesKey };
  }, [price, seriesKey, tint]);

  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(tint.get()) * MAX_OPACITY,
    backgroundColor: tint.get() < 0 ? chartDown : chartUp,
  }));

  return (
    <View style={style}>
      <Animated.View style={[styles.tint, tintStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', top: 0, bottom: 0, left: -3, right: -3, borderRadius: 5 },
});
